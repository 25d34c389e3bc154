import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../TextField';
import type { FormValues, TextFieldName } from './formSchema';
import { TEXT_FIELDS } from './textFields';

interface FormTextFieldProps extends Omit<TextFieldProps, 'label'> {
  name: TextFieldName;
  /** The field that the return key moves to. */
  nextName?: TextFieldName;
}

export function FormTextField({
  name,
  nextName,
  ...fieldProps
}: FormTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<FormValues>();
  const { field, fieldState } = useController({ control, name });
  const { inputProps, error } = TEXT_FIELDS[name];
  const returnKeyProps: Partial<TextFieldProps> = nextName
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      }
    : {};

  return (
    <TextField
      ref={field.ref}
      label={t(`gameInfo.field.${name}`)}
      error={
        fieldState.invalid
          ? t(`gameInfo.error.${error.key}`, { limit: error.limit })
          : undefined
      }
      autoComplete="off"
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...inputProps}
      {...returnKeyProps}
      {...fieldProps}
    />
  );
}
