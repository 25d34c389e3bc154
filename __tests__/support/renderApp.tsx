import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeServices } from '../../dev/fakeServices';
import { storeRecords, storeUnlock } from '../../dev/samples/seedStorage';
import { createAppScope } from '../../src/store';

/**
 * Starts the app on fakes and waits for the Library. Requires fake timers,
 * because a real timer of a list or a toast can fire outside `act`.
 */
export async function renderApp({
  services = createFakeServices(),
  records = [],
  unlock = null,
} = {}) {
  await storeRecords(services, records);
  if (unlock) {
    await storeUnlock(services, unlock);
  }
  render(<App services={services} />);
  await screen.findByRole('button', { name: 'New Capture' });
  return services;
}

/** Closes the app and starts it again on the same storage. */
export async function restartApp(services) {
  screen.unmount();
  return renderApp({ services });
}

/** Presses the control with this accessibility label, a string or a pattern. */
export async function pressButton(label) {
  await userEvent.press(await screen.findByLabelText(label));
}

export async function pressInDialog(label) {
  const dialog = await screen.findByTestId('confirm-dialog');
  await userEvent.press(within(dialog).getByLabelText(label));
}

export async function performAccessibilityAction(label, actionName) {
  const element = await screen.findByLabelText(label);
  await act(async () =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

/** Selects a board point by its coordinate, such as `D4`. */
export function tapPoint(coordinate) {
  return performAccessibilityAction(new RegExp(`^${coordinate}, `), 'activate');
}

/** Starts the app with `record` and opens it; `record` must have no player names. */
export async function openRecord(record, options = {}) {
  const services = await renderApp({ ...options, records: [record] });
  await pressButton(/^Untitled/);
  return services;
}

/** Reads every record from storage, as a restarted app would. */
export async function loadStoredRecords(services) {
  const { records } = createAppScope(services);
  const { summaries } = await records.loadLibrary();
  const stored = await Promise.all(
    summaries.map(({ id }) => records.loadRecord(id)),
  );
  return stored.map(({ value }) => value);
}

/** Fails unless exactly one record is stored. */
export async function loadOnlyRecord(services) {
  const records = await loadStoredRecords(services);
  expect(records).toHaveLength(1);
  return records[0];
}

/** Waits until an editor has returned to the record, and reads that from storage. */
export async function loadSavedRecord(services) {
  await screen.findByLabelText('Export');
  return loadOnlyRecord(services);
}
