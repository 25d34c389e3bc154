import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BUTTON_HEIGHT,
  createThemedStyles,
  radius,
  space,
  usePalette,
} from '../../theme';
import { CORNERS, type Corner } from '../../types/board';
import { AppText } from '../AppText';
import { PressTarget } from '../PressTarget';

const EDGE_WIDTH = 3;
const EDGE_STYLES = {
  tl: { borderTopWidth: EDGE_WIDTH, borderLeftWidth: EDGE_WIDTH },
  tr: { borderTopWidth: EDGE_WIDTH, borderRightWidth: EDGE_WIDTH },
  bl: { borderBottomWidth: EDGE_WIDTH, borderLeftWidth: EDGE_WIDTH },
  br: { borderBottomWidth: EDGE_WIDTH, borderRightWidth: EDGE_WIDTH },
};

interface CornerPickerProps {
  value: Corner;
  onChange(corner: Corner): void;
}

/** The four corners, arranged as they lie on the board. */
export function CornerPicker({
  value,
  onChange,
}: CornerPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={t('capture.mode.corner')}
      style={styles.group}
    >
      {CORNERS.map(corner => {
        const isSelected = corner === value;
        const color = isSelected ? 'onSelected' : 'text';
        const label = t(`review.shape.corner.${corner}`);
        return (
          <PressTarget
            key={corner}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(corner)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <View
              style={[
                styles.symbol,
                EDGE_STYLES[corner],
                { borderColor: palette[color] },
              ]}
            />
            <AppText variant="label" color={color} style={styles.label}>
              {label}
            </AppText>
          </PressTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.button,
    backgroundColor: palette.track,
  },
  selectedOption: { backgroundColor: palette.selected },
  symbol: { width: 14, height: 14 },
  label: { flexShrink: 1 },
}));
