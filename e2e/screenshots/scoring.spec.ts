import { openScoring } from '../support/navigation';
import { pressButton, selectOption } from '../support/preview';
import { captureState } from '../support/screenshots';

captureState('scoring', page => openScoring(page), { isMainScreen: true });

captureState('scoring-territory', async page => {
  await openScoring(page);
  await selectOption(page, 'Territory');
  await page.getByText(/^A photo shows no prisoners/).waitFor();
});

captureState('scoring-open-border', page => openScoring(page, /^Jun vs Mina/));

captureState(
  'scoring-explanation',
  async page => {
    await openScoring(page);
    await pressButton(page, /How\?$/);
  },
  { isMainScreen: true },
);

captureState('scoring-discard', async page => {
  await openScoring(page);
  await selectOption(page, 'Territory');
  await pressButton(page, 'Back');
});
