import { parseMoves } from '../../dev/samples/games';
import { buildRecord } from '../../dev/samples/records';
import { createCenteredGrid } from '../../dev/simulation/observation';
import { createEmptyBoard } from '../../src/go/board';
import { createLiveSession, startRecording } from '../../src/live';
import { loadStoredRecords } from '../support/renderApp';
import { startScope } from '../support/storage';

const liveRecord = buildRecord({ id: 'live', type: 'game', boardSize: 9 });
const liveSession = createLiveSession(
  startRecording({
    grid: createCenteredGrid(9),
    board: createEmptyBoard(9),
    firstColor: 'B',
  }),
  { id: 'session', recordId: 'live', intervalSec: 4, isPaused: false },
);

async function recordMove({ photos, getLibrary }) {
  const [move] = parseMoves(9, 'E5');
  const photoUri = await photos.importPhoto('live', 'memory:move.jpg');
  await getLibrary().saveLiveProgress(
    { ...liveRecord, moves: [{ ...move, photoUri }] },
    liveSession,
  );
}

/** One step for each kind of write that a screen makes. */
const STEPS = [
  ({ getLibrary }) =>
    getLibrary().addRecord(buildRecord({ id: 'first' }), 'memory:first.jpg'),
  ({ getLibrary }) =>
    getLibrary().addRecord(buildRecord({ id: 'second' }), 'memory:second.jpg'),
  ({ getLibrary }) =>
    getLibrary().updateRecord('first', record => ({ ...record, toMove: 'W' })),
  ({ settingsStore }) =>
    settingsStore.getState().updateSettings({ defaultKomi: 6.5 }),
  ({ entitlementStore }) =>
    entitlementStore.getState().addPurchases([
      {
        product: 'recording',
        purchasedAt: '2027-01-10T12:00:00.000Z',
        source: 'test',
      },
    ]),
  ({ getLibrary }) => getLibrary().saveLiveProgress(liveRecord, liveSession),
  recordMove,
  ({ getLibrary }) => getLibrary().endLiveSession('live'),
  ({ getLibrary }) =>
    getLibrary().updateRecord('live', record => ({ ...record, moves: [] })),
  ({ getLibrary }) => getLibrary().deleteRecords(['second']),
];
const WRITE_COUNT = 14;

/** The stores change only after a write resolves, so this is what the user was shown as saved. */
function getShownState({ getLibrary, settingsStore, entitlementStore }) {
  const { summaries, liveRecordIds } = getLibrary();
  return {
    summaries: Object.fromEntries(
      summaries.map(summary => [summary.id, summary]),
    ),
    liveRecordIds,
    settings: settingsStore.getState().settings,
    entitlements: entitlementStore.getState().entitlements,
  };
}

/** Runs every step while `shouldFail(writeIndex)` decides each write, then restarts. */
async function runSteps(shouldFail) {
  const scope = await startScope();
  let writeCount = 0;
  scope.services.failWrites(() => shouldFail(writeCount++));
  for (const runStep of STEPS) {
    await Promise.allSettled([runStep(scope)]);
  }
  scope.services.failWrites(null);
  return {
    writeCount,
    scope,
    restartedScope: await startScope(scope.services),
  };
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('the cases below reach every write', async () => {
  expect((await runSteps(() => false)).writeCount).toBe(WRITE_COUNT);
});

const faults = Array.from({ length: WRITE_COUNT }, (_, failingIndex) => [
  [`write ${failingIndex} fails`, index => index === failingIndex],
  [`every write from ${failingIndex} on fails`, index => index >= failingIndex],
]).flat();

describe.each(faults)('when %s', (_, shouldFail) => {
  test('a restart shows what was confirmed', async () => {
    const { scope, restartedScope } = await runSteps(shouldFail);

    expect(getShownState(restartedScope)).toEqual(getShownState(scope));
  });

  test('once recording has ended, the photos on disk are those of the records', async () => {
    const { restartedScope } = await runSteps(shouldFail);
    await restartedScope.getLibrary().endLiveSession('live');

    const { services } = await startScope(restartedScope.services);

    const expectedPaths = (await loadStoredRecords(services))
      .flatMap(record => [record, ...record.moves])
      .flatMap(({ photoUri }) => photoUri ?? []);
    expect([...services.fileSystem.files.keys()].sort()).toEqual(
      expectedPaths.sort(),
    );
  });
});
