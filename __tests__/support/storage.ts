import { createFakeServices } from '../../dev/fakeServices';
import { createAppScope } from '../../src/store';

/** Lets the background photo clean-up finish. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Loads the stores from `services`, as the app does at start-up. */
export async function startScope(services = createFakeServices()) {
  const scope = createAppScope(services);
  await scope.settingsStore.getState().loadSettings();
  await scope.entitlementStore.getState().loadEntitlements();
  await scope.libraryStore.getState().loadLibrary();
  await flushPromises();
  return { ...scope, services, getLibrary: scope.libraryStore.getState };
}
