import type { TFunction } from 'i18next';
import { getOpponent } from '../../go/board';
import { getMoveName } from '../../i18n/moveName';
import type { LiveState, Proposal, UnclearReason } from '../../live';
import type { Move } from '../../types/record';

const MAX_LISTED_MOVE_COUNT = 3;

export interface Question {
  title: string;
  message: string;
  /** Absent when there is no proposal to accept. */
  acceptLabel?: string;
}

type Game = Pick<LiveState, 'moves' | 'board'>;

function formatMoves(moves: Move[], { board }: Game, t: TFunction): string {
  const names = moves.map(move => getMoveName(move, board.length, t));
  return moves.length <= MAX_LISTED_MOVE_COUNT
    ? names.join(t('live.proposal.separator'))
    : t('live.proposal.range', { first: names[0], last: names.at(-1) });
}

function describeTakeback(
  game: Game,
  proposal: Proposal,
  t: TFunction,
): Question {
  const removedMoves = game.moves.slice(proposal.keptMoveCount);
  const removed = formatMoves(removedMoves, game, t);
  const isReplacement = proposal.moves.length > 0;
  return {
    title: t('live.takeback.title', { count: removedMoves.length }),
    message: isReplacement
      ? t('live.takeback.replace', {
          removed,
          added: formatMoves(proposal.moves, game, t),
        })
      : t('live.takeback.remove', { removed }),
    acceptLabel: t(
      isReplacement
        ? 'live.takeback.acceptReplace'
        : 'live.takeback.acceptRemove',
    ),
  };
}

function describePass(game: Game, move: Move, t: TFunction): Question {
  return {
    title: t('live.pass.title', { color: t(`common.color.${move.color}`) }),
    message: t('live.pass.message', {
      color: t(`common.color.${getOpponent(move.color)}`),
      move: formatMoves([move], game, t),
    }),
    acceptLabel: t('live.pass.accept'),
  };
}

function describeNewMoves(game: Game, moves: Move[], t: TFunction): Question {
  const count = moves.length;
  const list = formatMoves(moves, game, t);
  if (count === 2) {
    return {
      title: t('live.proposal.pairTitle'),
      message: t('live.proposal.question', { list }),
      acceptLabel: t('live.proposal.acceptPair'),
    };
  }
  return {
    title: t('live.proposal.title', { count }),
    message: t(
      count <= MAX_LISTED_MOVE_COUNT
        ? 'live.proposal.question'
        : 'live.proposal.statement',
      { list },
    ),
    acceptLabel: t('live.proposal.accept', { count }),
  };
}

/** Words `proposal` as a question to the players. */
export function describeProposal(
  game: Game,
  proposal: Proposal,
  t: TFunction,
): Question {
  const { keptMoveCount, moves } = proposal;
  if (keptMoveCount < game.moves.length) {
    return describeTakeback(game, proposal, t);
  }
  return moves.length === 2 && moves[0].point === null
    ? describePass(game, moves[1], t)
    : describeNewMoves(game, moves, t);
}

/** Words the reason for an unclear board, and the proposal if it has one. */
export function describeUnclear(
  live: LiveState,
  reason: UnclearReason,
  t: TFunction,
): Question {
  if (reason === 'boardLost' || reason === 'boardRearranged') {
    return {
      title: t(`live.${reason}.title`),
      message: t(`live.${reason}.message`),
    };
  }
  const title = t('live.stonesChanged.title');
  if (live.proposal === null) {
    return { title, message: t('live.stonesChanged.message') };
  }
  const question = describeProposal(live, live.proposal, t);
  if (reason === 'stonesChanged') {
    return { ...question, title };
  }
  return live.proposal.moves.length > MAX_LISTED_MOVE_COUNT
    ? {
        ...question,
        message: t('live.proposal.playOn', { message: question.message }),
      }
    : question;
}
