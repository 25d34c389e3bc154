import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_INTERVAL_SEC, MIN_INTERVAL_SEC } from '../../types/settings';
import { Stepper } from '../Stepper';

interface IntervalStepperProps {
  /** Seconds between two frames of a live recording. */
  value: number;
  onChange(intervalSec: number): void;
}

export function IntervalStepper(props: IntervalStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      label={t('common.photoInterval')}
      min={MIN_INTERVAL_SEC}
      max={MAX_INTERVAL_SEC}
      valueText={t('common.seconds', { value: props.value })}
      {...props}
    />
  );
}
