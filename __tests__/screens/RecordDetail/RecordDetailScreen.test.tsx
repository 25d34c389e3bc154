import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeServices } from '../../../dev/fakeServices';
import { parseMoves } from '../../../dev/samples/games';
import { buildRecord } from '../../../dev/samples/records';
import { storeRecords } from '../../../dev/samples/seedStorage';
import {
  openRecord,
  pressButton,
  pressInDialog,
  renderApp,
} from '../../support/renderApp';

jest.useFakeTimers();

// White's second move captures A9.
const MOVES = parseMoves(9, 'A9 B9 E5 A8');
const GAME = buildRecord({
  id: 'game',
  type: 'game',
  boardSize: 9,
  moves: MOVES,
  info: { capturesWhite: 1 },
});

test('a game opens at its last move', async () => {
  await openRecord(GAME);

  expect(await screen.findByText('Move 4 of 4')).toBeVisible();
  expect(screen.getByLabelText('A8, white, last move')).toBeVisible();
});

test('stepping back restores a captured stone and the capture count', async () => {
  await openRecord(GAME);

  await pressButton('Previous move');

  expect(screen.getByLabelText('A9, black')).toBeVisible();
  expect(screen.getByText('0 captured · komi 7.5')).toBeVisible();
});

test('VoiceOver announces a step, but not the move that a game opens at', async () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  announce.mockClear();
  await openRecord(GAME);

  await pressButton('Previous move');

  expect(announce.mock.calls).toEqual([['Move 3', { queue: true }]]);
});

test('a screen reader can adjust the slider', async () => {
  await openRecord(GAME);

  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByText('Move 3 of 4')).toBeVisible();
});

test('First move shows the empty board', async () => {
  await openRecord(GAME);

  await pressButton('First move');

  expect(
    screen.getByLabelText('Go board, 9×9, 0 black and 0 white stones'),
  ).toBeVisible();
});

test('the notice about guessed moves leads to the first of them', async () => {
  await openRecord({
    ...GAME,
    moves: MOVES.map(move => ({ ...move, isOrderGuessed: move.index === 1 })),
  });

  await pressButton(/is a guess/);

  expect(screen.getByText('Move 2 of 4')).toBeVisible();
});

test('deleting returns to the Library', async () => {
  await openRecord(GAME);

  await pressButton('Delete');
  await pressInDialog('Delete');

  expect(await screen.findByText('No records yet')).toBeVisible();
});

test('a damaged record explains that it stays unchanged', async () => {
  const services = createFakeServices();
  await storeRecords(services, [GAME]);
  services.keyValueStorage.values.set('record:game', '{');
  await renderApp({ services });

  await pressButton(/^Untitled/);

  expect(await screen.findByText('This record can’t be opened')).toBeVisible();
});
