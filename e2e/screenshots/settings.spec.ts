import { openSettings } from '../support/navigation';
import { pressButton, selectOption } from '../support/preview';
import { captureState } from '../support/screenshots';

async function openAbout(page) {
  await openSettings(page);
  await pressButton(page, /^About/);
}

captureState('settings', page => openSettings(page, { unlock: 'scoring' }), {
  isMainScreen: true,
});

captureState('settings-unlink', async page => {
  await openSettings(page);
  await pressButton(page, 'Link');
  await pressButton(page, 'Unlink');
});

captureState('settings-language', async page => {
  await openSettings(page);
  await pressButton(page, /^Language/);
});

captureState('settings-korean', async page => {
  await openSettings(page, { unlock: 'recording' });
  await pressButton(page, /^Language/);
  await selectOption(page, '한국어');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
});

captureState('about', openAbout);

captureState('about-credits', async page => {
  await openAbout(page);
  await page.getByText(/^MIT License/).scrollIntoViewIfNeeded();
});
