import {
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

/** Starts the app on fakes and waits for the Library. */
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

/** Selects a board point by its coordinate, such as `D4`. */
export async function tapPoint(coordinate) {
  const point = await screen.findByLabelText(new RegExp(`^${coordinate}, `));
  fireEvent(point, 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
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
