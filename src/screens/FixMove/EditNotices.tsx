import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Pointer from 'lucide-react-native/icons/pointer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../components/NoticeBanner';
import { isSamePoint } from '../../go/board';
import { getMoveName } from '../../i18n/moveName';
import { findRepeatedTurn, type Conflict } from './editMove';
import type { MoveEditor } from './useMoveEditor';

interface ConflictNoticeProps {
  editor: MoveEditor;
  conflict: Conflict;
}

function ConflictNotice({
  editor,
  conflict: { edit, reason, blockedMove },
}: ConflictNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { moves, index } = editor.draft;
  const text =
    blockedMove === null
      ? t(`moves.conflict.placed.${reason}`)
      : t(`moves.conflict.other.${reason}`, {
          value: blockedMove.index + 1,
          move: getMoveName(blockedMove, editor.board.length, t),
        });
  // Choosing the point of a later move of one's own means that the order is wrong.
  const isOrderWrong =
    edit.kind === 'relocate' &&
    edit.point !== null &&
    blockedMove?.color === moves[index].color &&
    blockedMove.point !== null &&
    isSamePoint(blockedMove.point, edit.point);
  return (
    <NoticeBanner
      tone="warning"
      icon={TriangleAlert}
      text={text}
      action={
        isOrderWrong
          ? {
              label: t('moves.conflict.swap'),
              onPress: () =>
                editor.applyEdit({
                  kind: 'swap',
                  index,
                  otherIndex: blockedMove.index,
                }),
            }
          : undefined
      }
    />
  );
}

/** Why an edit was refused, or else what to check and what a tap on the board does. */
export function EditNotices({ editor }: { editor: MoveEditor }): ReactElement {
  const { t } = useTranslation();
  const { draft, insertion, conflict } = editor;
  const { moves, index } = draft;

  if (conflict !== null) {
    return <ConflictNotice editor={editor} conflict={conflict} />;
  }
  if (insertion !== null) {
    return (
      <NoticeBanner
        tone="neutral"
        icon={Pointer}
        text={t('moves.insert.hint')}
      />
    );
  }
  const repeatedTurn = findRepeatedTurn(moves);
  return (
    <>
      {moves[index]?.isOrderGuessed && (
        <NoticeBanner
          tone="warning"
          icon={CircleQuestionMark}
          text={t('moves.guessed.notice')}
          action={{
            label: t('moves.guessed.confirm'),
            onPress: () => editor.applyEdit({ kind: 'confirmOrder', index }),
          }}
        />
      )}
      {repeatedTurn && (
        <NoticeBanner
          tone="warning"
          icon={TriangleAlert}
          text={t('moves.repeatedTurn', {
            color: t(`common.color.${repeatedTurn.color}`),
            first: repeatedTurn.index,
            second: repeatedTurn.index + 1,
          })}
        />
      )}
      {moves.length > 0 && (
        <NoticeBanner tone="neutral" icon={Pointer} text={t('moves.hint')} />
      )}
    </>
  );
}
