import { act, fireEvent, screen } from '@testing-library/react-native';
import { getKey } from '../../../src/storage/recordKeys';
import { formatMoves } from '../../go/notation';
import { changeAppState } from '../../support/appState';
import { showFrame, startLiveRecording } from '../../support/live';
import { playBoard } from '../../support/liveServices';
import {
  loadOnlyRecord,
  pressButton,
  pressInDialog,
  restartApp,
} from '../../support/renderApp';
import { advanceTime } from '../../support/timers';

jest.useFakeTimers();

async function recordFirstMove() {
  const services = await startLiveRecording();
  await showFrame(services, playBoard('E5'));
  return services;
}

async function expectSecondMoveRecorded(services) {
  await showFrame(services, playBoard('E5 C3'));
  expect(await screen.findByText('Move 2')).toBeVisible();
  expect(screen.getByText('Watching')).toBeVisible();
}

test('the Library resumes a game after a crash', async () => {
  const services = await recordFirstMove();
  await restartApp(services);
  await pressButton(/Resume$/);
  await expectSecondMoveRecorded(services);
});

test('the background releases the camera, and the game continues afterwards', async () => {
  const services = await recordFirstMove();
  await changeAppState('background');
  await showFrame(services, playBoard('E5 C3'));
  expect(services.camera.store.getState().activeViewCount).toBe(0);

  await changeAppState('active');
  await expectSecondMoveRecorded(services);
});

test('a camera error is shown and recovers', async () => {
  const services = await recordFirstMove();
  act(() => services.camera.store.setState({ failure: 'cameraError' }));
  await advanceTime();
  expect(screen.getByText(/^The camera stopped/)).toBeVisible();

  act(() => services.camera.store.setState({ failure: null }));
  await expectSecondMoveRecorded(services);
  expect(screen.queryByText(/^The camera stopped/)).toBeNull();
});

test('a camera that stops delivering frames is restarted', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const services = await recordFirstMove();
  const viewCounts = [];
  services.camera.store.subscribe(state =>
    viewCounts.push(state.activeViewCount),
  );
  act(() => services.camera.store.setState({ scene: null }));
  await screen.findByText('No picture');

  await expectSecondMoveRecorded(services);
  expect(viewCounts).toContain(0);
});

test('a black picture is shown and recovers', async () => {
  const services = await recordFirstMove();
  await showFrame(services, 'blackFrame');
  expect(screen.getByText(/^The picture is black/)).toBeVisible();
  await expectSecondMoveRecorded(services);
});

test('a game can be finished after camera access was withdrawn', async () => {
  const services = await recordFirstMove();
  act(() => services.camera.store.setState({ permission: 'denied' }));
  await restartApp(services);
  await pressButton(/Resume$/);
  await screen.findByText(/^Camera access is off/);
  await pressButton('Finish');
  expect(await screen.findByLabelText('Edit Info')).toBeVisible();
});

test('a game with an unreadable session can still be finished', async () => {
  const services = await recordFirstMove();
  const { id } = await loadOnlyRecord(services);
  await restartApp(services);
  await services.keyValueStorage.setMany({ [getKey('live', id)]: '{' });
  await pressButton(/Resume$/);
  await screen.findByText('This recording can’t be resumed');
  await pressButton('Finish');

  await screen.findByLabelText('Edit Info');
  expect(formatMoves((await loadOnlyRecord(services)).moves)).toBe('B E5');
  expect(await services.keyValueStorage.getAllKeys()).not.toContain(
    getKey('live', id),
  );
});

test('a failed read offers a retry and keeps the session', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const services = await recordFirstMove();
  await restartApp(services);
  const resumeButton = await screen.findByLabelText(/Resume$/);
  jest
    .spyOn(services.keyValueStorage, 'getMany')
    .mockRejectedValueOnce(new Error('database is locked'));

  fireEvent.press(resumeButton);
  await pressButton('Try again');

  await expectSecondMoveRecorded(services);
});

test('an unlock that expires mid-game does not stop the game or its resumption', async () => {
  const services = await recordFirstMove();
  services.clock.setOffsetDays(366);
  await restartApp(services);
  expect(screen.getByLabelText('Live Record, locked')).toBeVisible();
  await pressButton(/Resume$/);
  await expectSecondMoveRecorded(services);
});

test('a failed write is shown, and leaving warns about it', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const services = await recordFirstMove();
  services.failWrites(operation => operation === 'setMany');
  await expectSecondMoveRecorded(services);
  expect(screen.getByText(/latest moves are not saved yet/)).toBeVisible();

  await pressButton('Back');
  expect(await screen.findByText(/they may be lost/)).toBeVisible();
});

test('Stay in the leave dialog keeps the camera running', async () => {
  const services = await recordFirstMove();
  await pressButton('Back');
  await pressInDialog('Stay');
  expect(services.camera.store.getState().activeViewCount).toBe(1);
});

test('leaving releases the camera and offers to resume', async () => {
  const services = await recordFirstMove();
  await pressButton('Back');
  await pressInDialog('Leave');
  expect(await screen.findByLabelText(/Resume$/)).toBeVisible();
  expect(services.camera.store.getState().activeViewCount).toBe(0);
});
