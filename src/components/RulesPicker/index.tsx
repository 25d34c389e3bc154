import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { RULES, type Rules } from '../../types/board';
import { SegmentedControl } from '../SegmentedControl';

interface RulesPickerProps {
  value: Rules;
  onChange(rules: Rules): void;
  style?: StyleProp<ViewStyle>;
}

export function RulesPicker(props: RulesPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('common.rules.label')}
      options={RULES.map(value => ({
        value,
        label: t(`common.rules.${value}`),
      }))}
      {...props}
    />
  );
}
