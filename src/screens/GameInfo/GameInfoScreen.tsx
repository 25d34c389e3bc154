import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GameInfoForm } from '../../components/GameInfoForm';
import { RecordLoader } from '../../components/RecordLoader';
import { useToastActions } from '../../hooks/useToastActions';
import type { ScreenProps } from '../../navigation/routes';
import { useLibraryStore } from '../../store';
import type { GameInfo } from '../../types/gameInfo';

export function GameInfoScreen({
  route,
}: ScreenProps<'GameInfo'>): ReactElement {
  const { recordId } = route.params;
  const { t } = useTranslation();
  const { showSuccess } = useToastActions();
  const updateRecord = useLibraryStore(state => state.updateRecord);
  const title = t('gameInfo.title');

  async function saveChanges(changes: Partial<GameInfo>): Promise<void> {
    await updateRecord(recordId, record => ({
      ...record,
      info: { ...record.info, ...changes },
    }));
    showSuccess(t('gameInfo.saved'));
  }

  return (
    <RecordLoader recordId={recordId} title={title}>
      {record => (
        <GameInfoForm
          title={title}
          info={record.info}
          fields="all"
          onSave={saveChanges}
        />
      )}
    </RecordLoader>
  );
}
