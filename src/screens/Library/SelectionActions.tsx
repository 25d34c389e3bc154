import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, ActionBarItem } from '../../components/ActionBar';
import { ExportSheet } from '../../components/ExportSheet';

interface SelectionActionsProps {
  recordIds: string[];
  onDelete(): void;
}

export function SelectionActions({
  recordIds,
  onDelete,
}: SelectionActionsProps): ReactElement {
  const { t } = useTranslation();
  const [isExporting, setIsExporting] = useState(false);
  const isEmpty = recordIds.length === 0;
  return (
    <>
      <ActionBar>
        <ActionBarItem
          icon={Share}
          label={t('common.export')}
          isDisabled={isEmpty}
          onPress={() => setIsExporting(true)}
        />
        <ActionBarItem
          icon={Trash}
          label={t('common.delete')}
          isDisabled={isEmpty}
          onPress={onDelete}
        />
      </ActionBar>
      <ExportSheet
        recordIds={recordIds}
        isVisible={isExporting}
        onClose={() => setIsExporting(false)}
      />
    </>
  );
}
