import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { APP_VERSION } from '../../src/appVersion';
import { createAppScope } from '../../src/store';
import { DEFAULT_SETTINGS } from '../../src/types/settings';
import {
  pressButton,
  pressInDialog,
  renderApp,
  restartApp,
} from '../support/renderApp';

jest.useFakeTimers();

async function openSettings(options = {}) {
  const services = await renderApp(options);
  await pressButton('Settings');
  return services;
}

async function loadStoredSettings(services) {
  const { settingsStore } = createAppScope(services);
  await settingsStore.getState().loadSettings();
  return settingsStore.getState().settings;
}

test('a fresh install shows the defaults', async () => {
  await openSettings();

  expect(screen.getByRole('radio', { name: '19' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Area' })).toBeChecked();
  expect(screen.getByText('7.5')).toBeOnTheScreen();
  expect(screen.getByText('4 s')).toBeOnTheScreen();
});

test.each([
  ['13', { defaultSize: 13 }],
  ['Territory', { defaultRules: 'territory' }],
  ['Decrease Komi', { defaultKomi: 7 }],
  ['Increase Photo every', { intervalSec: 5 }],
  ['Dark', { appearance: 'dark' }],
  ['Opt out of analytics', { analyticsOptOut: true }],
  ['Link', { cloudLinked: true }],
])('pressing %s stores %j', async (label, expectedChange) => {
  const services = await openSettings();

  await pressButton(label);

  expect(await loadStoredSettings(services)).toEqual({
    ...DEFAULT_SETTINGS,
    ...expectedChange,
  });
});

test('a failed write reverts the control and says why', async () => {
  const services = await openSettings();
  services.failWrites(() => true);

  await pressButton('13');

  expect(await screen.findByText(/^Your phone is full/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '19' })).toBeChecked();
});

test('a chosen language applies at once', async () => {
  await openSettings();

  await pressButton(/^Language/);
  await pressButton('日本語');

  expect(await screen.findByText('設定')).toBeOnTheScreen();
});

test('unlinking asks first and then ends the link', async () => {
  const { cloudFiles } = await openSettings();
  const unlink = jest.spyOn(cloudFiles, 'unlink');
  await pressButton('Link');

  await pressButton('Unlink');
  expect(unlink).not.toHaveBeenCalled();
  await pressInDialog('Unlink');

  expect(await screen.findByText('Dropbox · not linked')).toBeOnTheScreen();
  expect(unlink).toHaveBeenCalledTimes(1);
});

test('an abandoned sign-in leaves the account unlinked, without a spinner', async () => {
  const { cloudFiles } = await openSettings();
  cloudFiles.setMode('cancel');

  await pressButton('Link');

  expect(screen.getByLabelText('Link')).toBeEnabled();
  expect(screen.queryByText('Dropbox linked')).toBeNull();
});

test('a failed write of cloudLinked leaves the account unlinked', async () => {
  const services = await openSettings();
  const link = jest.spyOn(services.cloudFiles, 'link');
  services.failWrites(operation => operation === 'setMany');

  await pressButton('Link');

  await screen.findByText(/^Your phone is full/);
  await expect(link.mock.results[0].value).resolves.toBe('linked');
  expect(services.cloudFiles.hasToken()).toBe(false);
  expect(screen.getByText('Dropbox · not linked')).toBeOnTheScreen();
});

test('linking is refused offline', async () => {
  const { network } = await openSettings();
  network.setOnline(false);

  await pressButton('Link');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

test.each([
  ['scoring', 'Scoring active until 10 Jan 2028'],
  ['recording', 'Game Recording active until 10 Jan 2028'],
])('the Store row shows the %s unlock', async (unlock, expectedStatus) => {
  await openSettings({ unlock });

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('the Store row does not show an expired unlock', async () => {
  const services = await renderApp({ unlock: 'scoring' });
  services.clock.setOffsetDays(366);
  await restartApp(services);

  await pressButton('Settings');

  expect(screen.getByText('No active unlock')).toBeOnTheScreen();
});

test('the Store row opens the Store', async () => {
  await openSettings();

  await pressButton(/^Store/);

  expect(await screen.findByText('Restore purchases')).toBeOnTheScreen();
});

test('About shows the version and the required notices', async () => {
  await openSettings();

  await pressButton(/^About/);

  for (const text of [
    `Version ${APP_VERSION}`,
    /machine-translated/,
    /Metropolis/,
    /hubbleunit/,
    /test-pfq3c/,
    /Copyright \(c\) 2019 Tristan/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a credit links to its license', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openSettings();
  await pressButton(/^About/);

  await pressButton('GO board, CC BY 4.0');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://creativecommons.org/licenses/by/4.0/',
  );
});
