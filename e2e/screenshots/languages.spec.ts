import { test, type Page } from '@playwright/test';
import { openRecord } from '../support/navigation';
import { openPreview, pressButton } from '../support/preview';
import { captureState } from '../support/screenshots';

function openUnlockedRecord(page: Page, title: RegExp) {
  return openRecord(page, title, { unlock: 'recording' });
}

for (const language of ['ja', 'ko', 'zh']) {
  test.describe(language, () => {
    test.use({ locale: language });
    const detail = require(`../../src/locales/${language}/detail.json`);
    const scoring = require(`../../src/locales/${language}/scoring.json`);

    captureState(`${language}-library`, async page => {
      await openPreview(page, { library: 'sample' });
      await page.getByText(/^Mina/).waitFor();
    });

    captureState(`${language}-detail`, page =>
      openUnlockedRecord(page, /^Mina/),
    );

    captureState(`${language}-game-info`, async page => {
      await openUnlockedRecord(page, /^Mina/);
      await pressButton(page, detail.editInfo);
    });

    captureState(`${language}-scoring`, async page => {
      await openUnlockedRecord(page, /^Ada/);
      await pressButton(page, detail.score);
      await pressButton(page, new RegExp(`${scoring.how}$`));
    });
  });
}

captureState(
  'detail-long-names',
  async page => {
    await openUnlockedRecord(page, /^Mina/);
    await pressButton(page, 'Edit Info');
    await page
      .getByLabel('Black name')
      .fill('Maximiliana Wolfeschlegelsteinhausen');
    await page.getByLabel('White name').fill('本因坊秀策'.repeat(4));
    await page.getByLabel('White rank').fill('七段');
    await pressButton(page, 'Save');
    await page.getByText('Game info saved').waitFor();
    await page.getByRole('alert').waitFor({ state: 'detached' });
  },
  { isMainScreen: true },
);
