import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakeServices';
import { formatMoves } from '../go/notation';
import {
  openCorrection,
  showRenderedBoard,
  startLiveRecording,
} from '../support/live';
import { playBoard } from '../support/liveServices';
import { loadOnlyRecord, pressButton, tapPoint } from '../support/renderApp';

jest.useFakeTimers();

test('two stones at once are unclear, and recording continues from the corrected board', async () => {
  const services = createFakeServices();
  await showRenderedBoard(services, playBoard(''));
  await startLiveRecording(services);

  await showRenderedBoard(services, playBoard('E5 C3'));
  expect(await screen.findByText('Unclear — check board')).toBeVisible();
  expect(screen.getByText('Move 0')).toBeVisible();

  // The white stone was dropped by accident, so the player removes it.
  await openCorrection();
  await tapPoint('C3');
  await showRenderedBoard(services, playBoard('E5'));
  await pressButton('Continue');
  expect(await screen.findByText('Move 1')).toBeVisible();
  expect(screen.getByText('Watching')).toBeVisible();

  await showRenderedBoard(services, playBoard('E5 G7'));
  await screen.findByText('Move 2');
  const record = await loadOnlyRecord(services);
  expect(formatMoves(record.moves)).toBe('B E5, W G7');
});
