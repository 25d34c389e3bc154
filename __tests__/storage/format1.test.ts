import { createFakeServices } from '../../dev/fakeServices';
import { summarizeRecord } from '../../src/storage/summarizeRecord';
import { createRecordingStore } from '../../src/store/live/recordingStore';
import { formatMoves } from '../go/notation';
import { startScope } from '../support/storage';
// Data that users have on their phones. Never edit it; see docs/storage.md.
import { files, values } from './format1.json';

const RECORD_IDS = ['live', 'game', 'problem', 'position'];
const STORED_ENTRIES = Object.entries(values).map(([key, value]) => [
  key,
  JSON.stringify(value),
]);

function omitPhotoChecks(entries) {
  return [...entries].filter(([key]) => !key.startsWith('photoCheck:'));
}

let scope;

beforeEach(async () => {
  const services = createFakeServices();
  await services.keyValueStorage.setMany(Object.fromEntries(STORED_ENTRIES));
  files.forEach(path => services.fileSystem.files.set(path, `memory:${path}`));
  scope = await startScope(services);
});

test('the Library lists every record', () => {
  expect(scope.getLibrary()).toMatchObject({
    summaries: RECORD_IDS.map(id => values[`summary:${id}`].data),
    unreadableIds: [],
    liveRecordIds: ['live'],
  });
});

describe.each(RECORD_IDS)('the %s record', id => {
  test('loads with every field', async () => {
    expect(await scope.getLibrary().loadRecord(id)).toMatchObject(
      values[`record:${id}`].data,
    );
  });

  test('replays to the position in its summary', async () => {
    expect(
      summarizeRecord(await scope.getLibrary().loadRecord(id)),
    ).toMatchObject(values[`summary:${id}`].data);
  });
});

test('the live session loads with every field', async () => {
  expect(await scope.records.loadLiveSession('live')).toMatchObject({
    value: values['live:live'].data,
  });
});

test('the unfinished recording resumes with its proposal', async () => {
  const recording = createRecordingStore(scope, {
    record: await scope.getLibrary().loadRecord('live'),
    session: (await scope.records.loadLiveSession('live')).value,
  });

  await recording.getState().finishGame({ isProposalAccepted: true });

  const { moves, boardSize } = await scope.getLibrary().loadRecord('live');
  expect(formatMoves(moves, boardSize)).toBe('B E5, W C3, B G7');
});

test('the settings load', () => {
  expect(scope.settingsStore.getState().settings).toMatchObject(
    values.settings.data,
  );
});

test('the entitlements load', () => {
  expect(scope.entitlementStore.getState().entitlements).toMatchObject(
    values.entitlements.data,
  );
});

test('start-up changes no stored value', () => {
  expect(omitPhotoChecks(scope.services.keyValueStorage.values)).toEqual(
    omitPhotoChecks(STORED_ENTRIES),
  );
});

test('start-up keeps every photo', () => {
  expect([...scope.services.fileSystem.files.keys()]).toEqual(files);
});
