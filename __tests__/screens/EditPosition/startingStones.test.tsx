import { screen } from '@testing-library/react-native';
import { parseMoves } from '../../../dev/samples/games';
import { buildRecord } from '../../../dev/samples/records';
import { formatMoves } from '../../support/live';
import {
  loadStoredRecords,
  pressButton,
  renderApp,
  tapPoint,
} from '../../support/renderApp';

async function openStartingStones() {
  const moves = parseMoves(9, 'E5 C3');
  const services = await renderApp({
    records: [buildRecord({ type: 'game', boardSize: 9, moves })],
  });
  await pressButton(/^Untitled/);
  await pressButton('First move');
  await pressButton('Edit the starting stones');
  await screen.findByText('Starting stones');
  return services;
}

test('adds a starting stone and keeps the moves', async () => {
  const services = await openStartingStones();

  await tapPoint('A9');
  await pressButton('Save');

  await screen.findByLabelText('Export');
  const [record] = await loadStoredRecords(services);
  expect(record.setupBlack).toEqual([{ x: 0, y: 0 }]);
  expect(formatMoves(record)).toBe('B E5, W C3');
});

test('names a move that a starting stone blocks, and refuses to save', async () => {
  await openStartingStones();

  await tapPoint('C3');

  expect(screen.getByText('Move 2 would be illegal')).toBeVisible();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});
