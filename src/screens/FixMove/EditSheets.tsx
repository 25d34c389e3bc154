import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StoneIcon } from '../../components/StoneIcon';
import { getMoveName } from '../../i18n/moveName';
import { listSwapCandidates } from './editMove';
import type { MoveEditor } from './useMoveEditor';

interface EditSheetProps {
  editor: MoveEditor;
  isVisible: boolean;
  onClose(): void;
}

export function InsertSheet({
  editor,
  isVisible,
  onClose,
}: EditSheetProps): ReactElement {
  const { t } = useTranslation();
  const { index } = editor.draft;

  function startInsertion(insertionIndex: number): void {
    onClose();
    editor.startInsertion(insertionIndex);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('moves.insert.title')}
      subtitle={t('moves.laterMovesKept')}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          icon={ArrowLeftToLine}
          title={t('moves.insert.before', { value: index + 1 })}
          onPress={() => startInsertion(index)}
        />
        <ListRow
          icon={ArrowRightToLine}
          title={t('moves.insert.after', { value: index + 1 })}
          onPress={() => startInsertion(index + 1)}
        />
      </RowGroup>
    </BottomSheet>
  );
}

export function SwapSheet({
  editor,
  isVisible,
  onClose,
}: EditSheetProps): ReactElement {
  const { t } = useTranslation();
  const { index } = editor.draft;

  function swapWith(otherIndex: number): void {
    onClose();
    editor.applyEdit({ kind: 'swap', index, otherIndex });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('moves.swap.title', { value: index + 1 })}
      subtitle={t('moves.laterMovesKept')}
      onClose={onClose}
    >
      <RowGroup>
        {listSwapCandidates(editor.draft).map(move => (
          <ListRow
            key={move.index}
            leading={<StoneIcon color={move.color} size={22} />}
            title={t('moves.number', { value: move.index + 1 })}
            subtitle={getMoveName(move, editor.board.length, t)}
            onPress={() => swapWith(move.index)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
