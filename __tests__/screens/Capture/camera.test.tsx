import { screen } from '@testing-library/react-native';
import { createAppScope } from '../../../src/store';
import { changeAppState } from '../../support/appState';
import {
  createScriptedServices,
  openCapture,
  takePhoto,
} from '../../support/capture';
import { pressButton, restartApp } from '../../support/renderApp';

jest.useFakeTimers();

const TIP_TITLE = 'For the best reading';

function openWithCamera(cameraState) {
  const services = createScriptedServices();
  services.camera.store.setState(cameraState);
  return openCapture(services);
}

test('starts with the default size from Settings', async () => {
  const services = createScriptedServices();
  const { settingsStore } = createAppScope(services);
  await settingsStore.getState().updateSettings({ defaultSize: 13 });

  await openCapture(services);

  expect(screen.getByRole('radio', { name: '13×13' })).toBeChecked();
});

test('hides the size picker in Corner mode', async () => {
  await openCapture();

  await pressButton('Corner');

  expect(screen.queryByLabelText('19×19')).toBeNull();
});

test('triggers the shutter haptic', async () => {
  const { haptics } = await takePhoto();

  expect(haptics.events).toEqual(['shutter']);
});

test('passes the torch state to the camera', async () => {
  const { camera } = await openCapture();

  await pressButton('Light');

  expect(screen.UNSAFE_getByType(camera.View).props.isTorchOn).toBe(true);
});

test('shows the framing tip until it is dismissed', async () => {
  const services = await openCapture();
  expect(screen.getByText(TIP_TITLE)).toBeVisible();

  await pressButton('Got it');
  await restartApp(services);
  await pressButton('New Capture');
  await screen.findByLabelText('Take photo');

  expect(screen.queryByText(TIP_TITLE)).toBeNull();
});

test('releases the camera while Review covers it', async () => {
  const { camera } = await takePhoto();

  expect(camera.store.getState().activeViewCount).toBe(0);
});

test('releases the camera in the background and resumes in the foreground', async () => {
  const { camera } = await openCapture();

  await changeAppState('background');
  expect(camera.store.getState().activeViewCount).toBe(0);

  await changeAppState('active');
  expect(camera.store.getState().activeViewCount).toBe(1);
});

test('requests an undetermined permission', async () => {
  await openWithCamera({ permission: 'undetermined' });

  expect(await screen.findByLabelText('Take photo')).toBeEnabled();
});

test('starts the camera on return from the settings with permission', async () => {
  const { camera } = await openWithCamera({ permission: 'denied' });

  camera.store.setState({ permission: 'granted' });
  await changeAppState('active');

  expect(screen.getByLabelText('Take photo')).toBeEnabled();
});

test.each([
  ['noCamera', 'No camera found'],
  ['cameraError', 'The camera is not working'],
])('explains %s and offers Import and manual entry', async (failure, title) => {
  await openWithCamera({ failure });

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByLabelText('Import')).toBeEnabled();
  expect(screen.getByLabelText('Enter a position by hand')).toBeEnabled();
});

test('restarts the camera on Try again', async () => {
  const { camera } = await openWithCamera({ failure: 'cameraError' });

  camera.store.setState({ failure: null });
  await pressButton('Try again');

  expect(screen.getByLabelText('Take photo')).toBeEnabled();
});

test('uses the chosen size for manual entry without a camera', async () => {
  await openWithCamera({ permission: 'denied' });

  await pressButton('13×13');
  await pressButton('Enter a position by hand');

  expect(screen.getByLabelText(/^Go board, 13×13, 0 black/)).toBeVisible();
});
