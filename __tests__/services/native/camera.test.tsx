import { tmpdir } from 'node:os';
import { rmSync } from 'node:fs';
import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import * as visionCamera from 'react-native-vision-camera';
import { camera } from '../../../src/services/native/camera';
import { imageMock, Images } from './support/nitroImage.mock';

jest.mock('react-native-nitro-image', () =>
  require('./support/nitroImage.mock'),
);
jest.mock('react-native-worklets', () => ({
  createSynchronizable: value => ({
    getBlocking: () => value,
    setBlocking: newValue => (value = newValue),
  }),
  scheduleOnRN: (callback, ...args) => callback(...args),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  HybridFrameConverter: { convertFrameToImage: jest.fn(frame => frame.image) },
  VisionCamera: { requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
  useFrameOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const getCameraProps = () => visionCamera.Camera.mock.lastCall[0];
const createImage = () =>
  Images.createBlankImageAsync(8, 6, true, { r: 1, g: 0, b: 0 });

async function renderCamera(overrides = {}) {
  const props = {
    ref: createRef(),
    output: 'photo',
    isActive: true,
    onReady: jest.fn(),
    onFailure: jest.fn(),
    ...overrides,
  };
  render(<camera.View {...props} />);
  await act(async () => {});
  return props;
}

function startSession() {
  const controller = { setTorchMode: jest.fn().mockResolvedValue() };
  getCameraProps().ref.current = { controller };
  act(() => getCameraProps().onStarted());
  return controller;
}

function deliverFrame(image) {
  const frame = { image, dispose: jest.fn() };
  visionCamera.useFrameOutput.mock.lastCall[0].onFrame(frame);
  return frame;
}

beforeEach(() => {
  jest.clearAllMocks();
  visionCamera.getDefaultCameraDevice.mockResolvedValue({ hasTorch: true });
});
afterEach(() => jest.useRealTimers());

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the permission status %s to %s', (status, expected) => {
  visionCamera.VisionCamera.cameraPermissionStatus = status;

  expect(camera.getPermission()).toBe(expected);
});

test('reports a first refusal on Android as denied', async () => {
  visionCamera.VisionCamera.cameraPermissionStatus = 'not-determined';
  visionCamera.VisionCamera.requestCameraPermission.mockResolvedValue(false);

  expect(await camera.requestPermission()).toBe('denied');
});

test('reports noCamera on a device without a back camera', async () => {
  visionCamera.getDefaultCameraDevice.mockResolvedValue(undefined);

  const { onFailure } = await renderCamera();

  expect(onFailure).toHaveBeenCalledWith('noCamera');
});

test('reports a session error as cameraError', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { onFailure } = await renderCamera();

  getCameraProps().onError(new Error('Camera is disabled'));

  expect(onFailure).toHaveBeenCalledWith('cameraError');
});

test('reports readiness only after the session starts', async () => {
  const { onReady } = await renderCamera();
  expect(onReady).not.toHaveBeenCalled();

  startSession();

  expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
});

test.each([
  [true, [['on']]],
  [false, []],
])(
  'sets the torch only if hasTorch is true: %s',
  async (hasTorch, expected) => {
    visionCamera.getDefaultCameraDevice.mockResolvedValue({ hasTorch });
    await renderCamera({ isTorchOn: true });

    expect(startSession().setTorchMode.mock.calls).toEqual(expected);
  },
);

test('stops the session while inactive', async () => {
  await renderCamera({ isActive: false });

  expect(getCameraProps().isActive).toBe(false);
});

test('takes a photo and disposes its native buffers', async () => {
  const photo = { toImageAsync: createImage, dispose: jest.fn() };
  visionCamera.usePhotoOutput.mockReturnValue({
    capturePhoto: async () => photo,
  });
  imageMock.temporaryDirectory = `${tmpdir()}/`;
  const { ref } = await renderCamera();

  const { uri, image } = await ref.current.takePhoto();
  rmSync(uri.replace('file://', ''));

  expect([...image.data.subarray(0, 4)]).toEqual([255, 0, 0, 255]);
  expect(photo.dispose).toHaveBeenCalled();
  expect(imageMock.undisposedImages.size).toBe(0);
});

test('disposes an unrequested frame without converting it', async () => {
  await renderCamera({ output: 'frames' });

  const frame = deliverFrame();

  expect(frame.dispose).toHaveBeenCalled();
  expect(
    visionCamera.HybridFrameConverter.convertFrameToImage,
  ).not.toHaveBeenCalled();
});

test('gives the next frame to overlapping reads', async () => {
  const { ref } = await renderCamera({ output: 'frames' });
  const reads = [ref.current.readFrame(), ref.current.readFrame()];

  deliverFrame(await createImage());

  expect((await Promise.all(reads)).map(image => image.width)).toEqual([8, 8]);
  expect(imageMock.undisposedImages.size).toBe(0);
});

test('rejects with timeout when no frame arrives', async () => {
  const { ref } = await renderCamera({ output: 'frames' });
  jest.useFakeTimers();
  const read = ref.current.readFrame();

  jest.runAllTimers();

  await expect(read).rejects.toMatchObject({ code: 'timeout' });
});
