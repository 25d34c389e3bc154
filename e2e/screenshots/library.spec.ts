import {
  dragBy,
  openPreview,
  pressButton,
  startDrag,
} from '../support/preview';
import { captureState } from '../support/screenshots';

captureState('library', page => openPreview(page, { library: 'sample' }), {
  isMainScreen: true,
});

captureState('library-empty', page => openPreview(page));

captureState('library-unreadable-record', page =>
  openPreview(page, { library: 'damaged' }),
);

captureState('library-search', async page => {
  await openPreview(page, { library: 'sample', unlock: 'recording' });
  await pressButton(page, 'Search');
  await page.getByRole('textbox').fill('mina');
});

captureState('library-no-results', async page => {
  await openPreview(page, { library: 'sample' });
  await pressButton(page, 'Search');
  await page.getByRole('textbox').fill('Shusaku');
});

captureState('library-selection', async page => {
  await openPreview(page, { library: 'sample' });
  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: /^Ada vs Jun/ }).click();
});

captureState('library-swipe', async page => {
  await openPreview(page, { library: 'sample' });
  await startDrag(page.getByText('Ada vs Jun'), -100, 0);
});

captureState('library-delete', async page => {
  await openPreview(page, { library: 'sample' });
  await dragBy(page.getByText('Mina vs Tomas'), -130, 0);
  await page.getByText('Delete this record?').waitFor();
});

captureState('library-loading', page =>
  openPreview(page, { reads: 'slowLibrary' }),
);

captureState('library-failed', page =>
  openPreview(page, { reads: 'failLibrary' }),
);

captureState('app-failure', async page => {
  await page.goto('/?frame=off&reads=failAll');
  await page.getByText('Something went wrong').waitFor();
});
