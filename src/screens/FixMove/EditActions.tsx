import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  ActionBarButton,
  ActionBarItem,
} from '../../components/ActionBar';
import { InsertSheet, SwapSheet } from './EditSheets';
import type { MoveEditor } from './useMoveEditor';

interface EditActionsProps {
  editor: MoveEditor;
  isSaving: boolean;
  onSave(): void;
}

export function EditActions({
  editor,
  isSaving,
  onSave,
}: EditActionsProps): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'insert' | 'swap' | null>(null);
  const { moves, index } = editor.draft;
  const isInserting = editor.insertion !== null;
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <ActionBar>
        <ActionBarItem
          icon={CircleSlash}
          label={t('moves.pass')}
          isDisabled={!isInserting && !moves[index]?.point}
          onPress={() => editor.placeMove(null)}
        />
        <ActionBarItem
          icon={BetweenHorizontalStart}
          label={t('moves.insert.action')}
          isDisabled={isInserting}
          onPress={() =>
            moves.length === 0 ? editor.startInsertion(0) : setSheet('insert')
          }
        />
        <ActionBarItem
          icon={ArrowLeftRight}
          label={t('moves.swap.action')}
          isDisabled={isInserting || moves.length < 2}
          onPress={() => setSheet('swap')}
        />
        <ActionBarItem
          icon={Trash}
          label={t('common.delete')}
          isDisabled={isInserting || moves.length === 0}
          onPress={() => editor.applyEdit({ kind: 'delete', index })}
        />
        <ActionBarButton
          label={t('common.save')}
          isDisabled={isInserting || !editor.hasChanges}
          isLoading={isSaving}
          onPress={onSave}
        />
      </ActionBar>
      <InsertSheet
        editor={editor}
        isVisible={sheet === 'insert'}
        onClose={closeSheet}
      />
      <SwapSheet
        editor={editor}
        isVisible={sheet === 'swap'}
        onClose={closeSheet}
      />
    </>
  );
}
