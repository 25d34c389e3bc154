import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_KOMI } from '../../types/gameInfo';
import { Stepper } from '../Stepper';

const KOMI_STEP = 0.5;

interface KomiStepperProps {
  value: number;
  onChange(komi: number): void;
}

export function KomiStepper(props: KomiStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      label={t('common.komi')}
      min={-MAX_KOMI}
      max={MAX_KOMI}
      step={KOMI_STEP}
      {...props}
    />
  );
}
