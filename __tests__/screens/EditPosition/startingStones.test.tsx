import { screen } from '@testing-library/react-native';
import { parseMoves } from '../../../dev/samples/games';
import { buildRecord } from '../../../dev/samples/records';
import { getMainBoard } from '../../../src/go/replay';
import { formatMoves } from '../../go/notation';
import {
  loadOnlyRecord,
  loadSavedRecord,
  openRecord,
  pressButton,
  pressInDialog,
  tapPoint,
} from '../../support/renderApp';
import { countAreaScore } from '../../support/scoring';

jest.useFakeTimers();

const GAME = buildRecord({
  type: 'game',
  boardSize: 9,
  moves: parseMoves(9, 'E5 C3'),
});

async function openStartingStones(record = GAME) {
  const services = await openRecord(record);
  await pressButton('First move');
  await pressButton('Edit the starting stones');
  await screen.findByText('Starting stones');
  return services;
}

test('adds a starting stone and keeps the moves', async () => {
  const services = await openStartingStones();

  await tapPoint('A9');
  await pressButton('Save');

  const record = await loadSavedRecord(services);
  expect(record.setupBlack).toEqual([{ x: 0, y: 0 }]);
  expect(formatMoves(record.moves)).toBe('B E5, W C3');
});

test('a game without moves opens the same editor', async () => {
  await openRecord({ ...GAME, moves: [] });

  await pressButton('Edit the starting stones');

  expect(await screen.findByText('Starting stones')).toBeVisible();
});

test('names a move that a starting stone blocks, and refuses to save', async () => {
  await openStartingStones();

  await tapPoint('C3');

  expect(screen.getByText('Move 2 would be illegal')).toBeVisible();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

describe('saving a scored game', () => {
  const SCORED_GAME = { ...GAME, score: countAreaScore(getMainBoard(GAME)) };

  async function addStoneAndSave() {
    const services = await openStartingStones(SCORED_GAME);
    await tapPoint('A9');
    await pressButton('Save');
    return services;
  }

  test('asks before removing the score', async () => {
    const services = await addStoneAndSave();

    expect(screen.getByText(/saved score belongs to the old/)).toBeVisible();
    expect(await loadOnlyRecord(services)).toEqual(SCORED_GAME);
  });

  test('removes the score on confirmation', async () => {
    const services = await addStoneAndSave();

    await pressInDialog('Save anyway');

    expect(await loadSavedRecord(services)).toMatchObject({
      setupBlack: [{ x: 0, y: 0 }],
      score: null,
    });
  });
});
