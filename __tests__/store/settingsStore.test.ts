import { createFakeServices } from '../../dev/fakeServices';
import { startScope } from '../support/storage';

const NEWER_SETTINGS = '{"schemaVersion":2,"data":{}}';

test('a setting survives a restart', async () => {
  const { services, settingsStore } = await startScope();

  await settingsStore.getState().updateSettings({ defaultSize: 9 });

  const restarted = await startScope(services);
  expect(restarted.settingsStore.getState().settings.defaultSize).toBe(9);
});

test('a failed write reverts the setting', async () => {
  const { services, settingsStore } = await startScope();
  services.failWrites(() => true);

  await expect(
    settingsStore.getState().updateSettings({ defaultSize: 9 }),
  ).rejects.toThrow();

  expect(settingsStore.getState().settings.defaultSize).toBe(19);
});

describe('when the first of two overlapping changes fails', () => {
  let services;
  let settingsStore;

  beforeEach(async () => {
    ({ services, settingsStore } = await startScope());
    let writeCount = 0;
    services.failWrites(() => writeCount++ === 0);
    const { updateSettings } = settingsStore.getState();
    await Promise.allSettled([
      updateSettings({ defaultSize: 9 }),
      updateSettings({ cloudLinked: true }),
    ]);
  });

  test('only the failed change is reverted', () => {
    expect(settingsStore.getState().settings).toMatchObject({
      defaultSize: 19,
      cloudLinked: true,
    });
  });

  test('the second change survives a restart', async () => {
    const restarted = await startScope(services);

    expect(restarted.settingsStore.getState().settings.cloudLinked).toBe(true);
  });
});

describe('with settings in a newer format', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    services.keyValueStorage.values.set('settings', NEWER_SETTINGS);
    const { settingsStore } = await startScope(services);
    await settingsStore.getState().updateSettings({ defaultSize: 9 });
  });

  test('the newer value stays untouched', () => {
    expect(services.keyValueStorage.values.get('settings')).toBe(
      NEWER_SETTINGS,
    );
  });

  test('changes still survive a restart', async () => {
    const { settingsStore } = await startScope(services);

    expect(settingsStore.getState().settings.defaultSize).toBe(9);
  });
});
