import { buildRecord } from '../../dev/samples/records';
import { createSimulatedGrid } from '../../dev/simulation/observation';
import { createLiveSession, startRecording } from '../../src/live';
import { createAppScope } from '../../src/store';
import { createRecordingStore } from '../../src/store/live/recordingStore';
import { formatMoves } from '../go/notation';
import { createFrame, createLiveServices, playBoard } from './liveServices';

const RECORD_ID = 'game';
export const INTERVAL_MS = 4000;

export async function loadStoredRecording(services) {
  const { records } = createAppScope(services);
  return {
    record: (await records.loadRecord(RECORD_ID)).value,
    session: (await records.loadLiveSession(RECORD_ID)).value,
  };
}

/** Opens the stored recording on a new scope, as a restarted app does. */
export async function openRecording(services) {
  const store = createRecordingStore(
    createAppScope(services),
    await loadStoredRecording(services),
  );
  const readFrame = jest.fn(async () => services.camera.store.getState().scene);
  store.getState().watchFrames(readFrame);
  await jest.advanceTimersByTimeAsync(1000);

  function setGame(coordinates) {
    services.camera.store.setState({
      scene: createFrame(playBoard(coordinates)),
    });
  }
  async function showGame(coordinates) {
    setGame(coordinates);
    await jest.advanceTimersByTimeAsync(INTERVAL_MS + 1000);
  }
  const getStoredMoves = async () =>
    formatMoves((await loadStoredRecording(services)).record.moves);
  return {
    services,
    getState: store.getState,
    readFrame,
    setGame,
    showGame,
    getStoredMoves,
  };
}

export async function startGame() {
  const services = createLiveServices();
  const live = startRecording({
    grid: createSimulatedGrid(9),
    board: playBoard(''),
    firstColor: 'B',
  });
  await createAppScope(services).records.saveRecord(
    buildRecord({ id: RECORD_ID, type: 'game', boardSize: 9 }),
    createLiveSession(live, {
      id: RECORD_ID,
      recordId: RECORD_ID,
      intervalSec: INTERVAL_MS / 1000,
      isPaused: false,
    }),
  );
  return openRecording(services);
}
