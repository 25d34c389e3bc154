import { screen, userEvent, within } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakeServices';
import { unavailableBilling } from '../../../src/services/native/billing';
import { changeAppState } from '../../support/appState';
import { openRecord, pressButton, renderApp } from '../../support/renderApp';
import { buildFinishedRecord } from '../../support/scoring';

jest.useFakeTimers();

const getCard = product => within(screen.getByTestId(`product-${product}`));

async function openStore(options) {
  const services = await renderApp(options);
  await pressButton('Settings');
  await pressButton(/^Store/);
  return services;
}

async function pressBuy(product, label = 'Buy') {
  await screen.findByText('$2.99');
  await userEvent.press(getCard(product).getByLabelText(label));
}

test('a purchase reported by both buy and onPurchase gives one year', async () => {
  await openStore();

  await pressBuy('scoring');

  expect(
    await getCard('scoring').findByText('Active until 10 Jan 2028'),
  ).toBeVisible();
});

test('buying again adds a year', async () => {
  await openStore({ unlock: 'scoring' });

  await pressBuy('scoring', 'Add another year');

  expect(await screen.findByText('Active until 9 Jan 2029')).toBeVisible();
});

test('after buying, the player continues to what they tapped', async () => {
  await openRecord(buildFinishedRecord());
  await pressButton('Score, locked');

  await pressBuy('scoring');

  expect(await screen.findByText('W+5.5')).toBeVisible();
});

test('Buy is busy and disabled while the store is slow', async () => {
  const services = await openStore();
  await screen.findByText('$2.99');
  services.billing.setMode('slow');

  await pressBuy('scoring');

  expect(getCard('scoring').getByLabelText('Buy')).toBeBusy();
  expect(getCard('scoring').getByLabelText('Buy')).toBeDisabled();
  await screen.findByText('Scoring is unlocked');
});

test.each([
  ['unreachable', 'No connection — try again later'],
  ['refuse', 'The purchase was not completed. You have not been charged.'],
])(
  'in %s mode the Store shows the message and stores nothing',
  async (mode, expectedMessage) => {
    const services = await openStore();
    await screen.findByText('$2.99');
    services.billing.setMode(mode);

    await pressBuy('scoring');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(services.keyValueStorage.values.has('entitlements')).toBe(false);
  },
);

test('restoring on a fresh install gives the original expiry', async () => {
  const services = createFakeServices();
  await services.billing.buy('recording');
  services.clock.setOffsetDays(200);
  await openStore({ services });

  await pressButton('Restore purchases');

  expect(
    await getCard('recording').findByText('Active until 10 Jan 2028'),
  ).toBeVisible();
});

test('a restored purchase that has expired stays locked', async () => {
  const services = createFakeServices();
  await services.billing.buy('scoring');
  services.clock.setOffsetDays(366);
  await openStore({ services });

  await pressButton('Restore purchases');

  expect(
    await screen.findByText('Your earlier unlocks have ended'),
  ).toBeVisible();
});

test('says when there is nothing to restore', async () => {
  await openStore();

  await pressButton('Restore purchases');

  expect(await screen.findByText('No purchases to restore')).toBeVisible();
});

test('the release billing shows the store as unavailable', async () => {
  await openStore({
    services: { ...createFakeServices(), billing: unavailableBilling },
  });

  expect(
    await screen.findByText('The store is not available in this version.'),
  ).toBeVisible();
  expect(getCard('scoring').getByLabelText('Buy')).toBeDisabled();
});

test('an expiry is noticed while the app is open', async () => {
  const services = await renderApp({ unlock: 'recording' });

  services.clock.setOffsetDays(366);
  await changeAppState('active');

  expect(screen.getByLabelText('Live Record, locked')).toBeVisible();
});
