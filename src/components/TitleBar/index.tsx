import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { MIN_TOUCH_SIZE, space } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** Like the system's bars, the title grows less than body text. */
const MAX_TITLE_SCALE = 1.5;

interface TitleBarProps {
  title: string;
  /** `IconButton`s at the trailing edge. */
  actions?: ReactNode;
  /** Replaces going back to the previous screen. */
  onBack?(): void;
}

export function TitleBar({
  title,
  actions,
  onBack,
}: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [actionsSize, handleActionsLayout] = useLayoutSize();
  const actionsWidth = actionsSize?.width ?? MIN_TOUCH_SIZE;
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      <View
        style={[styles.spacer, { maxWidth: actionsWidth - MIN_TOUCH_SIZE }]}
      />
      <AppText
        role="heading"
        variant="title"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailingSide]}>
        <View onLayout={handleActionsLayout} style={styles.actions}>
          {actions}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  // Spare room first matches the back button to the actions' width, and the
  // sides share the rest, which centers the title.
  spacer: { flexGrow: 1000 },
  side: { flexGrow: 1 },
  trailingSide: { alignItems: 'flex-end' },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
  title: { flexShrink: 1 },
});
