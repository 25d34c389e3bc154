import {
  listKnownPlayers,
  suggestPlayers,
} from '../../src/components/GameInfoForm/knownPlayers';

const MINA = { name: 'Mina', rank: '3k' };
const TOMAS = { name: 'Tomas', rank: '' };

function buildSummary(blackName, blackRank) {
  return { blackName, blackRank, whiteName: '', whiteRank: '' };
}

test('a player is listed once, with the latest rank that was entered', () => {
  const summaries = [
    buildSummary('Mina', ''),
    buildSummary('mina', '3k'),
    buildSummary('Mina', '5k'),
  ];

  expect(listKnownPlayers(summaries)).toEqual([MINA]);
});

test('typed text matches any part of a name in any case', () => {
  expect(suggestPlayers([MINA, TOMAS], { name: 'MAS', rank: '' }, '')).toEqual([
    TOMAS,
  ]);
});

test('the opponent is not suggested', () => {
  expect(suggestPlayers([MINA, TOMAS], { name: '', rank: '' }, 'Mina')).toEqual(
    [TOMAS],
  );
});

test('a fully typed name is suggested while its rank is missing', () => {
  expect(suggestPlayers([MINA], { name: 'Mina', rank: '' }, '')).toEqual([
    MINA,
  ]);
});

test('a player that is already entered is not suggested', () => {
  expect(suggestPlayers([MINA], MINA, '')).toEqual([]);
});
