import { createAppScope } from '../../src/store';
import { loadStoredRecords } from '../support/renderApp';

/** These differ between two runs of one flow. */
const VOLATILE_KEYS = new Set([
  'id',
  'createdAt',
  'updatedAt',
  'timestamp',
  'purchasedAt',
  'expiresAt',
  'source',
]);

/** Drops `VOLATILE_KEYS`, and reduces each photo path to whether it is set. */
function normalizeValue(value) {
  return JSON.parse(JSON.stringify(value), (key, field) => {
    if (key === 'photoUri') {
      return field !== null;
    }
    return VOLATILE_KEYS.has(key) ? undefined : field;
  });
}

/** Each record, newest first, with its live session or null. */
async function loadEntries(services) {
  const { records } = createAppScope(services);
  const storedRecords = await loadStoredRecords(services);
  storedRecords.sort((first, second) =>
    second.createdAt.localeCompare(first.createdAt),
  );
  return Promise.all(
    storedRecords.map(async record => ({
      record,
      session: (await records.loadLiveSession(record.id)).value ?? null,
    })),
  );
}

/** Reads the user's data without start-up's clean-up. Each field is written atomically. */
export async function readStoredState(services) {
  const { entitlementStore, settingsStore } = createAppScope(services);
  await entitlementStore.getState().loadEntitlements();
  await settingsStore.getState().loadSettings();
  const entries = await loadEntries(services);
  return normalizeValue({
    records: entries.map(({ record, session }) => ({
      ...record,
      proposedMoves: session?.proposal?.moves ?? [],
    })),
    sessions: entries.flatMap(({ session }) =>
      session ? { isPaused: session.state === 'paused' } : [],
    ),
    settings: settingsStore.getState().settings,
    entitlements: entitlementStore.getState().entitlements,
  });
}

/** Reads the results that are outside the app's database and documents directory. */
export function readExternalState({ cloudFiles, sharing }) {
  const listNames = files => files.map(({ name }) => name);
  return {
    hasCloudToken: cloudFiles.hasToken(),
    uploadedFiles: listNames(cloudFiles.files),
    sharedFiles: listNames(sharing.sharedFiles),
    mailedFiles: listNames(sharing.mailDrafts.flatMap(({ files }) => files)),
  };
}

export function omitMovePhotos(state) {
  const omitPhoto = move => ({ ...move, photoUri: undefined });
  return {
    ...state,
    records: state.records.map(record => ({
      ...record,
      moves: record.moves.map(omitPhoto),
      proposedMoves: record.proposedMoves.map(omitPhoto),
    })),
  };
}

/** A live move is stored as a proposal first, and committed by a later write. */
export function commitProposals(state) {
  return {
    ...state,
    records: state.records.map(({ moves, proposedMoves, ...record }) => ({
      ...record,
      moves: [...moves, ...proposedMoves],
    })),
  };
}

export function listStoredPhotos({ fileSystem }) {
  return [...fileSystem.files.keys()].sort();
}

export async function listReferencedPhotos(services) {
  const paths = (await loadStoredRecords(services))
    .flatMap(record => [record, ...record.moves])
    .flatMap(({ photoUri }) => photoUri ?? []);
  return [...new Set(paths)].sort();
}
