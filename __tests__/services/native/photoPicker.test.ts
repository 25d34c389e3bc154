import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from '../../../src/services/native/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const PHOTO = {
  uri: 'file:///photo.jpg',
  width: 8064,
  height: 6048,
  fileSize: 18e6,
};

test('returns the URI of a 48-megapixel photo', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [PHOTO] });

  expect(await photoPicker.pickPhoto()).toBe(PHOTO.uri);
});

test('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhoto()).toBeNull();
});

test.each([
  ['denied access', { errorCode: 'permission' }, 'photoAccessDenied'],
  ['another picker error', { errorCode: 'others' }, 'imageUnreadable'],
  [
    '200 megapixels',
    { assets: [{ ...PHOTO, width: 16320, height: 12240 }] },
    'imageTooLarge',
  ],
  ['a 50 MB file', { assets: [{ ...PHOTO, fileSize: 50e6 }] }, 'imageTooLarge'],
])('rejects for %s', async (_description, response, code) => {
  launchImageLibrary.mockResolvedValue(response);

  await expect(photoPicker.pickPhoto()).rejects.toMatchObject({ code });
});
