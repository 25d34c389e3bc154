import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, createThemedStyles, radius } from '../../theme';
import { ListRow } from '../ListRow';
import { PressTarget } from '../PressTarget';

const KNOB_SIZE = 24;
const KNOB_TRAVEL = 20;

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange(value: boolean): void;
}

/** A row that is a switch as a whole, which makes a larger target than the knob. */
export function ToggleRow({
  value,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? KNOB_TRAVEL : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <PressTarget
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View
              style={[styles.knob, value && styles.activeKnob, knobStyle]}
            />
          </View>
        }
      />
    </PressTarget>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: {
    padding: 3,
    paddingRight: 3 + KNOB_TRAVEL,
    borderRadius: radius.pill,
    backgroundColor: palette.divider,
  },
  activeTrack: { backgroundColor: palette.selected },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: palette.textSecondary,
  },
  activeKnob: { backgroundColor: palette.onSelected },
}));
