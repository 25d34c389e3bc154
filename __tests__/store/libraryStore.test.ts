import { buildRecord } from '../../dev/samples/records';
import { createAppScope } from '../../src/store';
import { flushPromises, startScope } from '../support/storage';

const listIds = scope => scope.getLibrary().summaries.map(({ id }) => id);
const createInfoEdit = changes => record => ({
  ...record,
  info: { ...record.info, ...changes },
});
const removePhoto = record => ({ ...record, photoUri: null });

async function startWithRecords(...ids) {
  const scope = await startScope();
  for (const id of ids) {
    await scope.getLibrary().addRecord(buildRecord({ id }), `memory:${id}.jpg`);
  }
  return scope;
}

test('lists records newest first, whatever the order of saving', async () => {
  const scope = await startScope();

  for (const day of [2, 1, 3]) {
    await scope
      .getLibrary()
      .addRecord(
        buildRecord({ id: `day-${day}` }, new Date(2027, 0, day)),
        null,
      );
  }

  expect(listIds(scope)).toEqual(['day-3', 'day-2', 'day-1']);
  expect(listIds(await startScope(scope.services))).toEqual([
    'day-3',
    'day-2',
    'day-1',
  ]);
});

test('stores the photo path relative to the documents directory', async () => {
  const scope = await startWithRecords('a');

  expect((await scope.getLibrary().loadRecord('a')).photoUri).toMatch(
    /^photos\/a\//,
  );
});

test('concurrent edits of one record both apply', async () => {
  const { getLibrary } = await startWithRecords('a');

  await Promise.all([
    getLibrary().updateRecord('a', createInfoEdit({ blackName: 'Ada' })),
    getLibrary().updateRecord('a', createInfoEdit({ whiteName: 'Jun' })),
  ]);

  expect((await getLibrary().loadRecord('a')).info).toMatchObject({
    blackName: 'Ada',
    whiteName: 'Jun',
  });
});

test('refuses to write a record that could not be read back', async () => {
  const { getLibrary } = await startWithRecords('a');

  await expect(
    getLibrary().updateRecord('a', createInfoEdit({ komi: NaN })),
  ).rejects.toThrow();

  expect((await getLibrary().loadRecord('a')).info.komi).toBe(7.5);
});

test('a failed save leaves no copy of its photo', async () => {
  const { getLibrary, services } = await startScope();
  services.failWrites(operation => operation === 'setMany');

  await expect(
    getLibrary().addRecord(buildRecord(), 'memory:a.jpg'),
  ).rejects.toThrow();

  expect(services.fileSystem.files.size).toBe(0);
});

test('deleting a record removes its keys and photos', async () => {
  const { getLibrary, services } = await startWithRecords('a');

  await getLibrary().deleteRecords(['a']);

  expect(services.keyValueStorage.values.size).toBe(0);
  expect(services.fileSystem.files.size).toBe(0);
});

test('deletes more records than one SQLite query accepts keys', async () => {
  const ids = Array.from({ length: 300 }, (_, index) => `record-${index}`);
  const { getLibrary, services } = await startWithRecords(...ids);
  const removeMany = jest.spyOn(services.keyValueStorage, 'removeMany');

  await getLibrary().deleteRecords(ids);

  expect(services.keyValueStorage.values.size).toBe(0);
  for (const [keys] of removeMany.mock.calls) {
    expect(keys.length).toBeLessThanOrEqual(999);
  }
});

test('start-up removes a photo that its record no longer refers to', async () => {
  const { getLibrary, services } = await startWithRecords('a');
  await getLibrary().updateRecord('a', removePhoto);

  await startScope(services);

  expect(services.fileSystem.files.size).toBe(0);
});

test('start-up continues after a photo that cannot be removed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { services } = await startScope();
  await services.fileSystem.copyToDocuments('memory:a.jpg', 'photos/a/1.jpg');
  await services.fileSystem.copyToDocuments('memory:b.jpg', 'photos/b/1.jpg');
  let writeCount = 0;
  services.failWrites(() => writeCount++ === 0);

  await startScope(services);

  expect([...services.fileSystem.files.keys()]).toEqual(['photos/a/1.jpg']);
});

test('an edit during the clean-up leaves no photo after the next start-up', async () => {
  const { services } = await startWithRecords('a');
  const library = createAppScope(services).libraryStore.getState();
  const { removeMany } = services.keyValueStorage;
  let editing;
  jest
    .spyOn(services.keyValueStorage, 'removeMany')
    .mockImplementationOnce(async keys => {
      editing = library.updateRecord('a', removePhoto);
      await flushPromises();
      return removeMany(keys);
    });
  await library.loadLibrary();
  await flushPromises();
  await editing;
  await flushPromises();

  await startScope(services);

  expect(services.fileSystem.files.size).toBe(0);
});

test('a damaged summary is rebuilt from its record', async () => {
  const { services } = await startWithRecords('a');
  services.keyValueStorage.values.set('summary:a', '{');

  expect(listIds(await startScope(services))).toEqual(['a']);
});

describe.each([
  ['damaged', '{"schemaVersion":1,"da'],
  ['in a newer format', '{"schemaVersion":2,"data":{}}'],
  [
    'inconsistent, with a stone outside its board',
    JSON.stringify({
      schemaVersion: 1,
      data: buildRecord({ boardSize: 9, setupBlack: [{ x: 0, y: 12 }] }),
    }),
  ],
])('with a record that is %s', (_, storedText) => {
  let scope;

  beforeEach(async () => {
    const { services } = await startWithRecords('unreadable', 'readable');
    services.keyValueStorage.values.set('record:unreadable', storedText);
    services.keyValueStorage.values.set('summary:unreadable', storedText);
    scope = await startScope(services);
  });

  test('the other records load', () => {
    expect(listIds(scope)).toEqual(['readable']);
  });

  test('it is listed as unreadable', () => {
    expect(scope.getLibrary().unreadableIds).toEqual(['unreadable']);
  });

  test('an edit does not overwrite it', async () => {
    await expect(
      scope.getLibrary().updateRecord('unreadable', record => record),
    ).rejects.toThrow('unreadable');

    expect(scope.services.keyValueStorage.values.get('record:unreadable')).toBe(
      storedText,
    );
  });

  test('its photo is kept', async () => {
    expect(
      await scope.services.fileSystem.listDirectory('photos/unreadable'),
    ).toHaveLength(1);
  });
});
