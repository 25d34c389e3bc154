import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radius,
  usePalette,
} from '../../theme';
import { LiveText } from '../LiveText';
import { PressTarget } from '../PressTarget';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  valueText?: string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  valueText = String(value),
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();

  function renderButton(
    Icon: LucideIcon,
    buttonLabel: string,
    change: number,
  ): ReactElement {
    // Rounding removes binary artifacts from fractional values such as 0.1 + 0.5.
    const steppedValue = Number((value + change).toFixed(6));
    const nextValue = Math.min(max, Math.max(min, steppedValue));
    return (
      <PressTarget
        label={buttonLabel}
        disabled={nextValue === value}
        onPress={() => onChange(nextValue)}
        style={styles.target}
      >
        <View style={styles.button}>
          <Icon size={18} color={palette.text} />
        </View>
      </PressTarget>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderButton(Minus, t('common.decrease', { label }), -step)}
      <LiveText variant="bodyStrong" align="center" style={styles.value}>
        {valueText}
      </LiveText>
      {renderButton(Plus, t('common.increase', { label }), step)}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 3 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: palette.inputFill,
  },
  value: { minWidth: MIN_TOUCH_SIZE },
}));
