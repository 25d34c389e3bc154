import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, ActionBarItem } from '../../components/ActionBar';
import { DeleteRecordsDialog } from '../../components/DeleteRecordsDialog';
import { ExportSheet } from '../../components/ExportSheet';
import { useUnlock } from '../../hooks/useUnlock';
import type { GameRecord } from '../../types/record';

export const RecordActions = memo(function RecordActionsComponent({
  record,
}: {
  record: GameRecord;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocked, openPaidRoute } = useUnlock('scoring');
  const [openLayer, setOpenLayer] = useState<'export' | 'delete' | null>(null);
  const recordId = record.id;
  const closeLayer = (): void => setOpenLayer(null);

  return (
    <>
      <ActionBar>
        <ActionBarItem
          icon={Pencil}
          label={t('detail.editInfo')}
          onPress={() => navigation.navigate('GameInfo', { recordId })}
        />
        {record.type === 'problem' ? (
          <ActionBarItem
            icon={Lightbulb}
            label={t('detail.solution.label')}
            onPress={() => navigation.navigate('Solution', { recordId })}
          />
        ) : (
          <ActionBarItem
            icon={Calculator}
            label={t('detail.score')}
            isLocked={isLocked}
            onPress={() => openPaidRoute(['Scoring', { recordId }])}
          />
        )}
        <ActionBarItem
          icon={Share}
          label={t('common.export')}
          onPress={() => setOpenLayer('export')}
        />
        <ActionBarItem
          icon={Trash}
          label={t('common.delete')}
          onPress={() => setOpenLayer('delete')}
        />
      </ActionBar>
      <ExportSheet
        recordIds={[recordId]}
        isVisible={openLayer === 'export'}
        onClose={closeLayer}
      />
      <DeleteRecordsDialog
        recordIds={openLayer === 'delete' ? [recordId] : null}
        onDeleted={navigation.goBack}
        onClose={closeLayer}
      />
    </>
  );
});
