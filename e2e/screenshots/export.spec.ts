import { selectOption, openPreview, pressButton, setControls } from '../support/preview';
import { captureState } from '../support/screenshots';

const CLOUD_LABEL = /^Save to cloud files/;

async function openGameSheet(page, controls = {}) {
  await openPreview(page, { library: 'sample', ...controls });
  await pressButton(page, /^Mina vs Tomas/);
  await pressButton(page, 'Export');
  await page.getByText('Copy SGF').waitFor();
}

async function openLibrarySheet(page, controls = {}) {
  await openPreview(page, { library: 'sample', ...controls });
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Export');
  await page.getByText('Copy SGF').waitFor();
}

async function startSlowUpload(page) {
  await openLibrarySheet(page, { cloud: 'slow' });
  await selectOption(page, 'Separate files');
  await pressButton(page, CLOUD_LABEL);
  await page.getByText(/^1 of 4 files saved/).waitFor();
}

captureState('export', openGameSheet, { isMainScreen: true });

captureState('export-saved', async page => {
  await openGameSheet(page);
  await pressButton(page, CLOUD_LABEL);
  await page.getByText('Saved to Dropbox').waitFor();
});

captureState('export-offline', async page => {
  await openGameSheet(page, { network: 'offline' });
  await pressButton(page, CLOUD_LABEL);
});

captureState('export-collection', openLibrarySheet, { isMainScreen: true });

captureState('export-unreadable-record', page =>
  openLibrarySheet(page, { library: 'damaged' }),
);

captureState('export-limits', async page => {
  await openLibrarySheet(page, { library: 'large' });
  await selectOption(page, 'Separate files');
});

captureState('export-progress', startSlowUpload);

captureState('export-partial-failure', async page => {
  await startSlowUpload(page);
  await setControls(page, { network: 'offline' });
  await page.getByText(/^Only \d of 4 files/).waitFor();
});
