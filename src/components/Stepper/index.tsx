import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, space } from '../../theme';
import { LiveText } from '../LiveText';
import { StepButton } from './StepButton';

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

  function renderButton(
    icon: LucideIcon,
    buttonLabel: string,
    change: number,
  ): ReactElement {
    // Rounding removes binary artifacts from fractional values such as 0.1 + 0.5.
    const steppedValue = Number((value + change).toFixed(6));
    const nextValue = Math.min(max, Math.max(min, steppedValue));
    return (
      <StepButton
        icon={icon}
        label={buttonLabel}
        isDisabled={nextValue === value}
        onStep={() => onChange(nextValue)}
      />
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

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: space.xs },
});
