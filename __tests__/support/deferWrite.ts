import { act } from '@testing-library/react-native';

/** Holds the next `setMany` until the returned function is called. */
export function deferNextWrite({ keyValueStorage }) {
  const { setMany } = keyValueStorage;
  let resumeWrite;
  jest
    .spyOn(keyValueStorage, 'setMany')
    .mockImplementationOnce(async values => {
      await new Promise(resolve => (resumeWrite = resolve));
      await setMany(values);
    });
  return () => act(async () => resumeWrite());
}
