/*
 * A flow is one user action that writes:
 *
 * - `open(services)` seeds storage and navigates to the action, without faults.
 * - `perform(services)` is the action; its writes are failed.
 * - `isConfirmed()` tells whether the screen reports success.
 * - `retry(services)` repeats a failed action without entering the input again.
 *   It defaults to `perform`.
 * - `expected` is the part of the state that the action must produce.
 * - `tapsPoints` turns on the screen reader, which `tapPoint` needs.
 */
import { screen } from '@testing-library/react-native';
import { createFakeScreenReader } from '../../dev/device.fake';
import { buildRecord } from '../../dev/samples/records';
import { createLiveServices } from '../support/liveServices';
import { pressButton, renderApp } from '../support/renderApp';
import { advanceTime } from '../support/timers';
import { hasLabel, hasText, storeWithPhotos } from './flows/support';
import {
  commitProposals,
  listReferencedPhotos,
  listStoredPhotos,
  omitMovePhotos,
  readExternalState,
  readStoredState,
} from './storedState';

const SETTLE_TIME_MS = 500;
const ERROR_PATTERN = /^Your phone is full|could not be stored/;
const PHOTO_LOSS_PATTERN = /^No room for photos|latest moves are not saved/;
const REMOVALS = ['removeMany', 'removePath', 'removeTemporaryFile', 'unlink'];

/** Each decides whether the write at `index` fails, given the first failing index. */
const FAULT_MODES = {
  'one failed write': (firstIndex, index) => index === firstIndex,
  'a crash': (firstIndex, index) => index >= firstIndex,
  'a full disk': (firstIndex, index, operation) =>
    index >= firstIndex && !REMOVALS.includes(operation),
};

/** No flow changes this record, and every flow must keep it and its photo. */
const UNRELATED_RECORD = buildRecord(
  {
    id: 'unrelated',
    boardSize: 9,
    photoUri: 'photos/unrelated/1.jpg',
    info: { blackName: 'Ada', whiteName: 'Jun' },
  },
  new Date(2026, 0, 1),
);

/** Without a screen reader a board has no element for each point, and renders faster. */
function createServices({ tapsPoints = false } = {}) {
  return {
    ...createLiveServices(),
    screenReader: createFakeScreenReader(tapsPoints),
  };
}

/** What the screen shows now, and what a restart now would find. */
async function takeSnapshot(flow, services) {
  await advanceTime(SETTLE_TIME_MS);
  return {
    isConfirmed: flow.isConfirmed(),
    hasError: hasText(ERROR_PATTERN),
    isPhotoLossShown: hasText(PHOTO_LOSS_PATTERN),
    disk: {
      values: Object.fromEntries(services.keyValueStorage.values),
      paths: [...services.fileSystem.files.keys()],
    },
    externalState: readExternalState(services),
  };
}

/** Performs `flow` under faults, and retries it without faults unless it was confirmed. */
async function runFlow(flow, shouldFail) {
  const services = createServices(flow);
  await storeWithPhotos(services, [UNRELATED_RECORD]);
  await flow.open(services);
  await advanceTime(SETTLE_TIME_MS);
  const initialState = {
    ...(await readStoredState(services)),
    ...readExternalState(services),
  };

  const writes = [];
  services.failWrites(operation => {
    const hasFailed = shouldFail(writes.length, operation);
    writes.push({ operation, hasFailed });
    return hasFailed;
  });
  await flow.perform(services);
  const snapshots = [await takeSnapshot(flow, services)];
  services.failWrites(null);
  if (!snapshots[0].isConfirmed && snapshots[0].hasError) {
    await (flow.retry ?? flow.perform)(services);
    snapshots.push(await takeSnapshot(flow, services));
  }
  screen.unmount();
  return { initialState, writes, snapshots };
}

async function finishRecording() {
  await pressButton(/Resume$/);
  await pressButton('Finish');
  if (hasLabel('Accept and finish')) {
    await pressButton('Accept and finish');
  }
  await screen.findByLabelText('Edit Info');
}

/** Starts the app on `disk`, checks its photos and returns its state. */
async function restartFromDisk({ values, paths }) {
  const services = createServices();
  await services.keyValueStorage.setMany(values);
  paths.forEach(path => services.fileSystem.files.set(path, `memory:${path}`));
  await renderApp({ services });
  await advanceTime(SETTLE_TIME_MS);
  const state = await readStoredState(services);

  const readPhotos = async () => ({
    stored: listStoredPhotos(services),
    referenced: await listReferencedPhotos(services),
  });
  let photos = await readPhotos();
  // Start-up skips the photos of an unfinished recording; Finish reconciles them.
  if (
    String(photos.stored) !== String(photos.referenced) &&
    hasLabel(/Resume$/)
  ) {
    await finishRecording();
    photos = await readPhotos();
  }
  screen.unmount();
  expect(photos.stored).toEqual(photos.referenced);
  return state;
}

/** Many runs leave the same disk, so each is restarted once. */
const statesByDisk = new Map();

async function restartFromSnapshot({ disk, externalState }) {
  const key = JSON.stringify(disk);
  if (!statesByDisk.has(key)) {
    statesByDisk.set(key, await restartFromDisk(disk));
  }
  return { ...statesByDisk.get(key), ...externalState };
}

/** An action that failed may have written some fields, but each must be whole. */
function expectEachFieldFrom(state, candidateStates) {
  for (const [field, value] of Object.entries(state)) {
    expect(
      candidateStates.map(candidate => ({ [field]: candidate[field] })),
    ).toContainEqual({ [field]: value });
  }
}

async function checkSnapshot(snapshot, initialState, finalState) {
  const states = [
    await restartFromSnapshot(snapshot),
    initialState,
    finalState,
  ];
  // A live recording may evict photos to store moves, provided that it says so.
  const [actual, initial, final] = snapshot.isPhotoLossShown
    ? states.map(omitMovePhotos)
    : states;
  if (snapshot.isConfirmed) {
    expect(actual).toEqual(final);
  } else {
    expect(snapshot).toMatchObject({ hasError: true });
    expectEachFieldFrom(
      commitProposals(actual),
      [initial, final].map(commitProposals),
    );
  }
}

/** Whether `shouldFail` would repeat the run that made `writes`. */
function repeatsRun(shouldFail, writes) {
  return writes.every(
    ({ operation, hasFailed }, index) =>
      shouldFail(index, operation) === hasFailed,
  );
}

/** Runs `flow` without faults; returns its writes and its state after a restart. */
export async function runWithoutFaults(flow) {
  const { writes, snapshots } = await runFlow(flow, () => false);
  expect(snapshots[0]).toMatchObject({ isConfirmed: true, hasError: false });
  return { writes, finalState: await restartFromSnapshot(snapshots[0]) };
}

/** Fails each write of a run without faults in turn, in each of `FAULT_MODES`. */
export async function checkWriteFaults(flow, { writes, finalState }) {
  const completedRuns = [writes];
  for (const [firstIndex, { operation }] of writes.entries()) {
    for (const [mode, isFailing] of Object.entries(FAULT_MODES)) {
      const shouldFail = (...write) => isFailing(firstIndex, ...write);
      if (completedRuns.some(run => repeatsRun(shouldFail, run))) {
        continue;
      }
      try {
        const run = await runFlow(flow, shouldFail);
        completedRuns.push(run.writes);
        for (const snapshot of run.snapshots) {
          await checkSnapshot(snapshot, run.initialState, finalState);
        }
        expect(run.snapshots.at(-1)).toMatchObject({ isConfirmed: true });
      } catch (error) {
        throw new Error(
          `With ${mode} at write ${firstIndex} (${operation}): ${error.message}`,
          { cause: error },
        );
      }
    }
  }
}
