import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { formatDisplayDate } from '../../i18n/dates';
import { useServices } from '../../store';
import { space, useAppearance, usePalette } from '../../theme';
import { AppText } from '../AppText';
import { PressTarget } from '../PressTarget';
import { LabeledField, useFieldStyles } from '../TextField/LabeledField';
import type { FormValues } from './formSchema';

export function DateField(): ReactElement {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const palette = usePalette();
  const fieldStyles = useFieldStyles();
  const { field } = useController<FormValues, 'date'>({ name: 'date' });
  const [isPicking, setIsPicking] = useState(false);
  const label = t('gameInfo.field.date');
  // parseISO and formatISO use local time, so the calendar date holds in any time zone.
  const date = useMemo(() => parseISO(field.value), [field.value]);
  const dateText = formatDisplayDate(date, i18n.language);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function confirmDate(pickedDate: Date): void {
    setIsPicking(false);
    field.onChange(formatISO(pickedDate, { representation: 'date' }));
  }

  return (
    <>
      <LabeledField label={label}>
        <PressTarget
          label={`${label}, ${dateText}`}
          onPress={openPicker}
          style={[fieldStyles.box, styles.button]}
        >
          <Calendar size={18} color={palette.text} />
          <AppText style={styles.text}>{dateText}</AppText>
        </PressTarget>
      </LabeledField>
      <DatePicker
        isVisible={isPicking}
        date={date}
        isDark={useAppearance() === 'dark'}
        locale={i18n.language}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onConfirm={confirmDate}
        onCancel={() => setIsPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { gap: space.sm, paddingLeft: space.md, paddingRight: space.xs },
  text: { flexShrink: 1 },
});
