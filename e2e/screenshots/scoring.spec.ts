import { choose, openPreview, press } from '../support/preview';
import { captureState } from '../support/screenshots';

async function openScoring(page, title = /^Ada vs Jun/) {
  await openPreview(page, { library: 'sample', unlock: 'scoring' });
  await press(page, title);
  await press(page, 'Score');
  await page.getByText('How?').waitFor();
}

captureState('scoring', page => openScoring(page), { isMainScreen: true });

captureState('scoring-territory', async page => {
  await openScoring(page);
  await choose(page, 'Territory');
  await page.getByText(/^A photo shows no prisoners/).waitFor();
});

captureState('scoring-open-border', page => openScoring(page, /^Jun vs Mina/));

captureState(
  'scoring-explanation',
  async page => {
    await openScoring(page);
    await press(page, /How\?$/);
  },
  { isMainScreen: true },
);

captureState('scoring-discard', async page => {
  await openScoring(page);
  await choose(page, 'Territory');
  await press(page, 'Back');
});
