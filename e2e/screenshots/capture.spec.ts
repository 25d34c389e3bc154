import { importFile, openCamera } from '../support/capture';
import { pressButton, selectOption } from '../support/preview';
import { captureState } from '../support/screenshots';

captureState(
  'capture',
  async page => {
    await openCamera(page);
    await pressButton(page, 'Got it');
  },
  { isMainScreen: true },
);

captureState('capture-tip', async page => {
  await openCamera(page);
  await page.getByText('For the best reading').waitFor();
});

captureState('capture-corner', async page => {
  await openCamera(page, { scene: 'problem' });
  await selectOption(page, 'Corner');
  await page.getByRole('switch', { name: 'Light' }).click();
});

captureState('capture-reading', async page => {
  // An analysis worker that never answers holds the screen in this state.
  await page.route('**/analysis.worker*', route =>
    route.fulfill({ contentType: 'text/javascript', body: '' }),
  );
  await openCamera(page);
  await pressButton(page, 'Take photo');
  await page.getByText('Reading the board…').waitFor();
});

captureState('capture-denied', page => openCamera(page, { camera: 'denied' }), {
  isMainScreen: true,
});

captureState('capture-no-camera', page =>
  openCamera(page, { camera: 'noCamera' }),
);

captureState('capture-camera-error', page =>
  openCamera(page, { camera: 'cameraError' }),
);

captureState('capture-unreadable-photo', async page => {
  await openCamera(page);
  await pressButton(page, 'Got it');
  await importFile(page, Buffer.from('not a photo'));
  await page.getByRole('alert').waitFor();
});
