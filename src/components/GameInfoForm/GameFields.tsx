import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  countCodePoints,
  MAX_HANDICAP,
  TEXT_LIMITS,
} from '../../types/gameInfo';
import { RulesPicker } from '../RulesPicker';
import { Stepper } from '../Stepper';
import { LabeledField } from '../TextField/LabeledField';
import type { FormValues } from './formSchema';
import { FormTextField } from './FormTextField';

export function RulesField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<FormValues, 'rules'>({ name: 'rules' });
  return (
    <LabeledField label={t('common.rules.label')}>
      <RulesPicker value={field.value} onChange={field.onChange} />
    </LabeledField>
  );
}

export function HandicapField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<FormValues, 'handicap'>({ name: 'handicap' });
  const label = t('gameInfo.field.handicap');
  return (
    <LabeledField label={label}>
      <Stepper
        label={label}
        value={field.value}
        min={0}
        max={MAX_HANDICAP}
        onChange={field.onChange}
      />
    </LabeledField>
  );
}

export function CommentField(): ReactElement {
  const comment = useWatch<FormValues, 'comment'>({ name: 'comment' });
  const length = countCodePoints(comment.trim());
  return (
    <FormTextField name="comment" note={`${length} / ${TEXT_LIMITS.comment}`} />
  );
}
