import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from '../../theme';
import { AppText } from '../AppText';
import { PressTarget } from '../PressTarget';

const TRACK_PADDING = 3;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: ReadonlyArray<SegmentOption<Value>>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressTarget
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              {option.leading}
              <AppText
                variant="label"
                color={isSelected ? 'onSelected' : 'text'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </PressTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.button,
    backgroundColor: palette.track,
  },
  target: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: TRACK_PADDING,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: radius.button - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: palette.selected },
}));
