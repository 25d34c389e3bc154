import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { GameInfo } from '../../types/gameInfo';
import { DiscardDialog } from '../DiscardDialog';
import { FormLayout } from '../FormLayout';
import { FormFields, type FieldSet } from './FormFields';
import { createFormValues, diffGameInfo, formSchema } from './formSchema';

interface GameInfoFormProps {
  title: string;
  /** The initial values; later changes do not reset the form. */
  info: GameInfo;
  fields: FieldSet;
  /** Receives the edited fields only. A rejection keeps the form open. */
  onSave?(changes: Partial<GameInfo>): void | Promise<void>;
  /** Leaves the screen after a save; the default goes back. */
  onSaved?(changes: Partial<GameInfo>): void;
}

/** A whole screen that edits game information and asks before discarding edits. */
export function GameInfoForm({
  title,
  info,
  fields,
  onSave,
  onSaved,
}: GameInfoFormProps): ReactElement {
  const navigation = useNavigation();
  const [initialInfo] = useState(info);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: createFormValues(initialInfo),
    mode: 'onTouched',
  });
  const guard = useLeaveGuard(form.formState.isDirty);

  async function saveInfo(editedInfo: GameInfo): Promise<void> {
    Keyboard.dismiss();
    const changes = diffGameInfo(initialInfo, editedInfo);
    await onSave?.(changes);
    // The user may have left during the write.
    if (navigation.isFocused()) {
      guard.allowLeave();
      if (onSaved) {
        onSaved(changes);
      } else {
        navigation.goBack();
      }
    }
  }

  const saving = useAsyncAction(form.handleSubmit(saveInfo));

  return (
    <FormProvider {...form}>
      <FormLayout
        title={title}
        isSaving={saving.isRunning}
        onSave={saving.runAction}
      >
        <FormFields fields={fields} />
      </FormLayout>
      <DiscardDialog guard={guard} />
    </FormProvider>
  );
}
