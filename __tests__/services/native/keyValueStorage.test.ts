import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createKeyValueStorage } from '../../../src/services/native/keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

test('reads more keys than one SQLite query accepts', async () => {
  createAsyncStorage.mockReturnValue({
    async getMany(batch) {
      if (batch.length > 999) {
        throw new Error('too many SQL variables');
      }
      return Object.fromEntries(batch.map(key => [key, key]));
    },
  });
  const keys = Array.from({ length: 2000 }, (_, index) => `summary/${index}`);

  const values = await createKeyValueStorage().getMany(keys);

  expect(Object.values(values)).toEqual(keys);
});

test('reports a full database as storageFull', async () => {
  const error = new Error('Error code: 13, message: database or disk is full');
  createAsyncStorage.mockReturnValue({ setMany: () => Promise.reject(error) });

  await expect(
    createKeyValueStorage().setMany({ key: '' }),
  ).rejects.toMatchObject({ code: 'storageFull' });
});

test('passes any other write error on', async () => {
  const error = new Error('database is locked');
  createAsyncStorage.mockReturnValue({ setMany: () => Promise.reject(error) });

  await expect(createKeyValueStorage().setMany({ key: '' })).rejects.toBe(
    error,
  );
});
