import { choose, openPreview, press } from '../support/preview';
import { captureState } from '../support/screenshots';

async function openSettings(page, controls = {}) {
  await openPreview(page, controls);
  await press(page, 'Settings');
}

async function openAbout(page) {
  await openSettings(page);
  await press(page, /^About/);
}

captureState('settings', page => openSettings(page, { unlock: 'scoring' }), {
  isMainScreen: true,
});

captureState('settings-unlink', async page => {
  await openSettings(page);
  await press(page, 'Link');
  await press(page, 'Unlink');
});

captureState('settings-language', async page => {
  await openSettings(page);
  await press(page, /^Language/);
});

captureState('settings-korean', async page => {
  await openSettings(page, { unlock: 'recording' });
  await press(page, /^Language/);
  await choose(page, '한국어');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
});

captureState('about', openAbout);

captureState('about-credits', async page => {
  await openAbout(page);
  await page.getByText(/^MIT License/).scrollIntoViewIfNeeded();
});
