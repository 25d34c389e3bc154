import { screen } from '@testing-library/react-native';
import { buildRecord } from '../../dev/samples/records';
import {
  loadStoredRecords,
  pressButton,
  renderApp,
} from '../support/renderApp';

jest.useFakeTimers();

test('saving to cloud files offline shows an error and leaves the record unchanged', async () => {
  const record = buildRecord();
  const services = await renderApp({ records: [record] });
  services.network.setOnline(false);
  services.cloudFiles.setMode('offline');

  await pressButton(/^Untitled/);
  await pressButton('Export');
  await pressButton(/^Save to cloud files/);

  expect(
    await screen.findByText('No connection — try again later'),
  ).toBeOnTheScreen();
  expect(services.cloudFiles.files).toEqual([]);
  expect(await loadStoredRecords(services)).toEqual([record]);
});
