import { act, screen } from '@testing-library/react-native';
import { ToastView } from '../../../src/components/ToastHost/ToastView';
import { ServiceError } from '../../../src/services/ServiceError';
import {
  createBlankImage,
  createRecognition,
  createScriptedServices,
  NINE_STONES,
  openCapture,
} from '../../support/capture';
import { pressButton } from '../../support/renderApp';

jest.useFakeTimers();

const PICKED_URI = 'picked.heic';
const DECODED_URI = 'decoded.jpg';

async function importImage(image, services = createScriptedServices()) {
  services.photoPicker.setPickedUri(PICKED_URI);
  services.imageCodec.decodePhoto = async () => ({ uri: DECODED_URI, image });
  await openCapture(services);
  await pressButton('Import');
  return services;
}

test('opens an imported photo in Review and removes the picked copy', async () => {
  const { removedUris } = await importImage(createBlankImage());

  expect(await screen.findByText('Check the board')).toBeVisible();
  expect(removedUris).toEqual([PICKED_URI]);
});

test('stays on the camera without an error when the picker is canceled', async () => {
  await openCapture();

  await pressButton('Import');

  expect(screen.getByLabelText('Take photo')).toBeEnabled();
  expect(screen.UNSAFE_queryByType(ToastView)).toBeNull();
});

test('explains an unreadable photo', async () => {
  const { photoPicker } = await openCapture();
  photoPicker.setPickedUri('truncated.jpg');

  await pressButton('Import');

  expect(await screen.findByText(/can’t be opened/)).toBeVisible();
});

test('explains a tiny photo and removes its files', async () => {
  const { removedUris } = await importImage(createBlankImage(1));

  expect(await screen.findByText(/too small to read/)).toBeVisible();
  expect(removedUris).toEqual([PICKED_URI, DECODED_URI]);
});

test('explains denied photo access', async () => {
  const { photoPicker } = await openCapture();
  photoPicker.pickPhoto = () =>
    Promise.reject(new ServiceError('photoAccessDenied', 'access denied'));

  await pressButton('Import');

  expect(await screen.findByText(/Allow photo access/)).toBeVisible();
});

test('discards a recognition that finishes after the user has left', async () => {
  const services = createScriptedServices();
  let finishRecognition;
  services.analyzer.runTask = () =>
    new Promise(resolve => (finishRecognition = resolve));
  await importImage(createBlankImage(), services);
  await screen.findByText('Reading the board…');

  await pressButton('Back');
  await act(async () => finishRecognition(createRecognition(NINE_STONES)));

  expect(screen.queryByText('Check the board')).toBeNull();
  expect(services.removedUris).toContain(DECODED_URI);
});
