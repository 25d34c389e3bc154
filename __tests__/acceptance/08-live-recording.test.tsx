import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakeServices';
import { formatMoves } from '../go/notation';
import { showRenderedBoard, startLiveRecording } from '../support/live';
import { playBoard } from '../support/liveServices';
import { loadOnlyRecord, pressButton } from '../support/renderApp';
import { advanceTime } from '../support/timers';

jest.useFakeTimers();

test('a move appears after two stable frames, and a white capture is counted', async () => {
  const services = createFakeServices();
  await showRenderedBoard(services, playBoard('', 19));
  await startLiveRecording(services);

  const firstMove = playBoard('A1', 19);
  await showRenderedBoard(services, firstMove, { point: { x: 6, y: 12 } });
  await screen.findByText('Hand over board');
  await advanceTime(1000);
  expect(screen.getByText('Move 0')).toBeVisible();

  await showRenderedBoard(services, firstMove);
  await advanceTime(500);
  expect(screen.getByText('Move 0')).toBeVisible();
  expect(await screen.findByText('Move 1')).toBeVisible();
  expect(screen.getByLabelText('A1, black, last move')).toBeVisible();

  for (const [index, game] of [
    'A1 B1',
    'A1 B1 Q16',
    'A1 B1 Q16 A2',
  ].entries()) {
    await showRenderedBoard(services, playBoard(game, 19));
    await screen.findByText(`Move ${index + 2}`);
  }
  expect(screen.getByLabelText('A1, empty')).toBeVisible();

  await pressButton('Finish');
  await screen.findByLabelText('Edit Info');
  const record = await loadOnlyRecord(services);
  expect(record).toMatchObject({
    type: 'game',
    boardSize: 19,
    info: { capturesBlack: 0, capturesWhite: 1 },
  });
  expect(formatMoves(record.moves, 19)).toBe('B A1, W B1, B Q16, W A2');
});
