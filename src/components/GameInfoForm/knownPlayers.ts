import type { RecordSummary } from '../../types/recordSummary';

const MAX_SUGGESTION_COUNT = 6;

export interface Player {
  name: string;
  rank: string;
}

type PlayerFields = Pick<
  RecordSummary,
  'blackName' | 'blackRank' | 'whiteName' | 'whiteRank'
>;

function getNameKey(name: string): string {
  return name.trim().toLowerCase();
}

/** Lists each name once, with its latest rank. `summaries` and the result are newest first. */
export function listKnownPlayers(summaries: PlayerFields[]): Player[] {
  const players = new Map<string, Player>();
  function addPlayer(name: string, rank: string): void {
    const key = getNameKey(name);
    const player = players.get(key);
    if (player !== undefined) {
      player.rank ||= rank;
    } else if (key !== '') {
      players.set(key, { name, rank });
    }
  }
  for (const { blackName, blackRank, whiteName, whiteRank } of summaries) {
    addPlayer(blackName, blackRank);
    addPlayer(whiteName, whiteRank);
  }
  return [...players.values()];
}

/** The players whose name contains `typed.name`, except those that would add nothing. */
export function suggestPlayers(
  players: Player[],
  typed: Player,
  opponentName: string,
): Player[] {
  const query = getNameKey(typed.name);
  const opponentKey = getNameKey(opponentName);
  return players
    .filter(({ name, rank }) => {
      const key = getNameKey(name);
      const addsRank = rank !== '' && typed.rank === '';
      const isEntered = name === typed.name && !addsRank;
      return key.includes(query) && key !== opponentKey && !isEntered;
    })
    .slice(0, MAX_SUGGESTION_COUNT);
}
