import { setGenericPassword } from 'react-native-keychain';
import { secureStorage } from '../../../src/services/native/secureStorage';

jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    setGenericPassword: jest.fn(async (_username, password, { service }) => {
      passwords.set(service, { password });
      return { service };
    }),
    getGenericPassword: async ({ service }) => passwords.get(service) ?? false,
    resetGenericPassword: async ({ service }) => passwords.delete(service),
  };
});

test('removes one secret and keeps the other', async () => {
  await secureStorage.setSecret('first', 'a');
  await secureStorage.setSecret('second', 'b');

  await secureStorage.removeSecret('first');

  expect(await secureStorage.getSecret('first')).toBeNull();
  expect(await secureStorage.getSecret('second')).toBe('b');
});

test('rejects when the keychain does not store the secret', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStorage.setSecret('first', 'a')).rejects.toThrow('first');
});
