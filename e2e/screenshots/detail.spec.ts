import { openPreview, pressButton } from '../support/preview';
import { captureState } from '../support/screenshots';

async function openRecord(page, title, controls = {}) {
  await openPreview(page, { library: 'sample', ...controls });
  await pressButton(page, title);
  await page.getByRole('button', { name: 'Back' }).waitFor();
}

captureState('detail-game', page => openRecord(page, /^Mina vs Tomas/), { isMainScreen: true });

captureState('detail-position', page => openRecord(page, /^Jun vs Mina/));

captureState('detail-problem', page => openRecord(page, /^Untitled/));

captureState('detail-unreadable', page => openRecord(page, /^Jun vs Mina/, { library: 'damaged' }));

captureState('detail-photo', async page => {
  await openRecord(page, /^Ada vs Jun/);
  await pressButton(page, 'Show the photo');
});

captureState('detail-scored', async page => {
  await openRecord(page, /^Ada vs Jun/, { unlock: 'scoring' });
  await pressButton(page, 'Score');
  await pressButton(page, 'Save result');
  await page.getByText('Result saved').waitFor();
});
