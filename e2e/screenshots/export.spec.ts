import {
  openLibraryExport,
  openRecord,
  SAMPLE_GAME_TITLE,
} from '../support/navigation';
import { pressButton, selectOption, setControls } from '../support/preview';
import { captureState } from '../support/screenshots';

const CLOUD_LABEL = /^Save to cloud files/;

async function openGameExport(page, controls = {}) {
  await openRecord(page, SAMPLE_GAME_TITLE, controls);
  await pressButton(page, 'Export');
  await page.getByText('Copy SGF').waitFor();
}

async function startSlowUpload(page) {
  await openLibraryExport(page, { cloud: 'slow' });
  await selectOption(page, 'Separate files');
  await pressButton(page, CLOUD_LABEL);
  await page.getByText(/^1 of 4 files saved/).waitFor();
}

captureState('export', openGameExport, { isMainScreen: true });

captureState('export-saved', async page => {
  await openGameExport(page);
  await pressButton(page, CLOUD_LABEL);
  await page.getByText('Saved to Dropbox').waitFor();
});

captureState('export-offline', async page => {
  await openGameExport(page, { network: 'offline' });
  await pressButton(page, CLOUD_LABEL);
});

captureState('export-collection', openLibraryExport, { isMainScreen: true });

captureState('export-unreadable-record', page =>
  openLibraryExport(page, { library: 'damaged' }),
);

captureState('export-limits', async page => {
  await openLibraryExport(page, { library: 'large' });
  await selectOption(page, 'Separate files');
});

captureState('export-progress', startSlowUpload);

captureState('export-partial-failure', async page => {
  await startSlowUpload(page);
  await setControls(page, { network: 'offline' });
  await page.getByText(/^Only \d of 4 files/).waitFor();
});
