import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card } from '../Card';
import { DateField } from './DateField';
import { FieldRow } from './FieldRow';
import { FormTextField } from './FormTextField';
import { CommentField, HandicapField, RulesField } from './GameFields';
import { PlayerFields } from './PlayerFields';

/** `players` is what is known before a game: names, ranks, komi, rules and event. */
export type FieldSet = 'all' | 'players';

export function FormFields({ fields }: { fields: FieldSet }): ReactElement {
  const { t } = useTranslation();
  const hasAllFields = fields === 'all';
  return (
    <>
      <Card style={styles.card}>
        <PlayerFields />
        {hasAllFields && (
          <FieldRow minWidths={[130, 130]}>
            <FormTextField name="capturesBlack" />
            <FormTextField name="capturesWhite" />
          </FieldRow>
        )}
      </Card>
      <Card style={styles.card}>
        <FieldRow minWidths={[80, 160]}>
          <FormTextField name="komi" />
          <RulesField />
        </FieldRow>
        {hasAllFields ? (
          <>
            <FieldRow minWidths={[162, 119]}>
              <DateField />
              <FormTextField
                name="result"
                placeholder={t('gameInfo.resultPlaceholder')}
              />
            </FieldRow>
            <FieldRow minWidths={[180, 132]}>
              <FormTextField name="event" />
              <HandicapField />
            </FieldRow>
            <CommentField />
          </>
        ) : (
          <FormTextField name="event" />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
});
