import { openSettings } from '../support/navigation';
import { pressButton, setControls } from '../support/preview';
import { captureState } from '../support/screenshots';

async function openStore(page, controls = {}) {
  await openSettings(page, controls);
  await pressButton(page, /^Store/);
}

async function buyInMode(page, billing) {
  await openStore(page);
  await page.getByText('$2.99').waitFor();
  await setControls(page, { billing });
  await pressButton(page, 'Buy');
}

captureState('store', page => openStore(page, { unlock: 'scoring' }), {
  isMainScreen: true,
});

captureState('store-loading', page => openStore(page, { billing: 'slow' }));

captureState('store-unreachable', page =>
  openStore(page, { billing: 'unreachable' }),
);

captureState('store-slow', page => buyInMode(page, 'slow'));

captureState('store-refused', page => buyInMode(page, 'refuse'));

captureState('store-expired', page =>
  openStore(page, { unlock: 'scoring', clockOffset: '366' }),
);

captureState('store-nothing-to-restore', async page => {
  await openStore(page);
  await pressButton(page, 'Restore purchases');
});
