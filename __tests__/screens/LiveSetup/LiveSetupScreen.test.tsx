import { act, fireEvent, screen } from '@testing-library/react-native';
import { applyChanges } from '../../../src/go/board';
import { createAppScope } from '../../../src/store';
import { formatMoves } from '../../go/notation';
import { openLiveSetup, showFrame } from '../../support/live';
import { createLiveServices, playBoard } from '../../support/liveServices';
import { loadOnlyRecord, pressButton, tapPoint } from '../../support/renderApp';
import { advanceTime } from '../../support/timers';

jest.useFakeTimers();

const HANDICAP_POINTS = [
  { x: 1, y: 2 },
  { x: 7, y: 4 },
];
const HANDICAP_BOARD = applyChanges(
  playBoard(''),
  HANDICAP_POINTS.map(point => ({ point, state: 'B' })),
);

async function startAndLoadRecord(services) {
  await pressButton('Start');
  await screen.findByText('Live Recording');
  return loadOnlyRecord(services);
}

async function enterBlackName() {
  await pressButton(/^Players/);
  fireEvent.changeText(await screen.findByLabelText('Black name'), 'Mina');
  await pressButton('Save');
  await screen.findByText(/^Mina vs White/);
}

test('keeps looking until the board is in view, and adopts its size', async () => {
  const services = await openLiveSetup(createLiveServices('boardLost'));
  await screen.findByText('No board in view');
  expect(screen.getByLabelText('Start')).toBeDisabled();

  await showFrame(services, playBoard('', 13));
  expect(screen.getByLabelText('13×13')).toBeChecked();
  expect(await startAndLoadRecord(services)).toMatchObject({
    type: 'game',
    boardSize: 13,
  });
});

test('suggests the detected size when the chosen one differs', async () => {
  await openLiveSetup(createLiveServices());
  await screen.findByText('Board found');
  await pressButton('19×19');
  expect(screen.getByLabelText('Start')).toBeDisabled();

  await pressButton(/Use 9×9$/);
  expect(screen.getByLabelText('Start')).toBeEnabled();
});

test('reads handicap stones wherever they stand; White plays first with komi 0.5', async () => {
  const services = await openLiveSetup(createLiveServices(HANDICAP_BOARD));
  await screen.findByText('2 handicap stones are on the board.');
  expect(await startAndLoadRecord(services)).toMatchObject({
    setupBlack: HANDICAP_POINTS,
    toMove: 'W',
    info: { handicap: 2, komi: 0.5 },
  });
});

test('waits for the chosen handicap stones to be placed', async () => {
  const services = await openLiveSetup(createLiveServices());
  await screen.findByText('Board found');
  await pressButton('Increase Handicap stones');
  await pressButton('Increase Handicap stones');
  expect(screen.getByText(/^Put 2 black stones/)).toBeVisible();
  expect(screen.getByLabelText('Start')).toBeDisabled();

  await showFrame(services, HANDICAP_BOARD);
  expect(screen.getByLabelText('Start')).toBeEnabled();
});

test('continues a game in progress', async () => {
  const services = await openLiveSetup(
    createLiveServices(playBoard('E5 C3 G7')),
  );
  await screen.findByText(/2 black, 1 white/);
  await startAndLoadRecord(services);
  await showFrame(services, playBoard('E5 C3 G7 C7'));
  expect(formatMoves((await loadOnlyRecord(services)).moves)).toBe('W C7');
});

test('starts on corners placed by hand when no board is found', async () => {
  const services = await openLiveSetup(createLiveServices('boardLost'));
  await screen.findByText('No board in view');
  await pressButton('Place corners');
  await pressButton('Done');
  await pressButton('Use this');
  await advanceTime();

  expect(screen.getByText('Board set by hand')).toBeVisible();
  expect((await startAndLoadRecord(services)).boardSize).toBe(19);
});

test('a misread stone that the player removed does not become a move', async () => {
  const services = await openLiveSetup(createLiveServices(playBoard('E5')));
  await pressButton('Adjust');
  await tapPoint('E5');
  await tapPoint('E5');
  await pressButton('Use this');
  await advanceTime();
  await startAndLoadRecord(services);
  await advanceTime();

  expect(await loadOnlyRecord(services)).toMatchObject({
    setupBlack: [],
    moves: [],
  });
  expect(screen.getByText('Watching')).toBeVisible();
});

test('stores the players and the interval', async () => {
  const services = await openLiveSetup(createLiveServices());
  await pressButton('Increase Photo every');
  await enterBlackName();

  const record = await startAndLoadRecord(services);
  const session = await createAppScope(services).records.loadLiveSession(
    record.id,
  );
  expect(record.info.blackName).toBe('Mina');
  expect(session.value.intervalSec).toBe(5);
});

test('leaving asks before the entered players are lost', async () => {
  await openLiveSetup(createLiveServices());
  await enterBlackName();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('a failed start is shown and stays on the setup', async () => {
  const services = await openLiveSetup(createLiveServices());
  await screen.findByText('Board found');
  services.failWrites(() => true);
  await pressButton('Start');
  expect(await screen.findByText(/^Your phone is full/)).toBeVisible();
  expect(screen.getByLabelText('Start')).toBeEnabled();
});

test('offers the system settings when camera access is denied', async () => {
  const services = createLiveServices();
  services.camera.store.setState({ permission: 'denied' });
  await openLiveSetup(services);
  await pressButton('Open settings');
  expect(services.camera.store.getState().hasOpenedSystemSettings).toBe(true);
});

test('recovers from a camera error by itself', async () => {
  const services = createLiveServices();
  services.camera.store.setState({ failure: 'cameraError' });
  await openLiveSetup(services);
  await screen.findByText(/^The camera is not working/);

  act(() => services.camera.store.setState({ failure: null }));
  expect(await screen.findByText('Board found')).toBeVisible();
});

test('says No picture while the camera is failing', async () => {
  const services = await openLiveSetup(createLiveServices());
  await screen.findByText('Board found');

  act(() => services.camera.store.setState({ failure: 'cameraError' }));

  expect(await screen.findByText('No picture')).toBeVisible();
  expect(screen.queryByText('Board found')).toBeNull();
});
