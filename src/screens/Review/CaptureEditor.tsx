import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardDialog } from '../../components/DiscardDialog';
import {
  PositionEditor,
  useDraftEditor,
} from '../../components/PositionEditor';
import { createRecord } from '../../go/createRecord';
import { getRecordFields, resizeBoard } from '../../go/draft';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToastActions } from '../../hooks/useToastActions';
import type { ScreenProps } from '../../navigation/routes';
import { useLibraryStore, useServices, useSettingsStore } from '../../store';
import type { Capture, PositionDraft } from '../../types/position';
import { SizeSuggestionSheet } from './SizeSuggestionSheet';

/** Edits a new capture and stores it as a record. */
export function CaptureEditor({ capture }: { capture: Capture }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Review'>['navigation']>();
  const { clock } = useServices();
  const { showSuccess } = useToastActions();
  const settings = useSettingsStore(state => state.settings);
  const addRecord = useLibraryStore(state => state.addRecord);
  const { photo, mode, boardSize } = capture;
  const editor = useDraftEditor(() => capture.draft, photo);
  const guard = useLeaveGuard(photo !== null || editor.isEdited);

  async function saveRecord(draft: PositionDraft): Promise<string> {
    const record = createRecord(getRecordFields(draft), settings, clock.now());
    await addRecord(record, photo?.uri ?? null);
    guard.allowLeave();
    return record.id;
  }

  async function saveAndOpen(draft: PositionDraft): Promise<void> {
    const recordId = await saveRecord(draft);
    // The user may have left during the write.
    if (!navigation.isFocused()) {
      return;
    }
    // Reusing the key keeps the Library mounted.
    const [{ key }] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Library', key },
        { name: 'RecordDetail', params: { recordId } },
      ],
    });
  }

  async function saveAndContinue(draft: PositionDraft): Promise<void> {
    await saveRecord(draft);
    showSuccess(t('review.problemSaved'));
    if (navigation.isFocused()) {
      navigation.popTo('Capture', { toMove: draft.toMove });
    }
  }

  const save = { label: t('common.save'), submitDraft: saveAndOpen };
  const saveAndNext = {
    label: t('review.saveAndNext'),
    submitDraft: saveAndContinue,
  };

  return (
    <PositionEditor
      editor={editor}
      title={t(`review.title.${photo ? 'check' : 'enter'}.${mode}`)}
      actions={mode === 'corner' ? [saveAndNext, save] : [save]}
    >
      {mode === 'fullBoard' && (
        <SizeSuggestionSheet
          detectedSize={capture.draft.board.length}
          chosenSize={boardSize}
          onKeepChosenSize={() =>
            editor.applyEdit(draft => resizeBoard(draft, boardSize))
          }
        />
      )}
      <DiscardDialog guard={guard} />
    </PositionEditor>
  );
}
