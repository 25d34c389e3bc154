import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakeServices';
import { createSampleRecords } from '../../../dev/samples/records';
import {
  loadStoredRecords,
  pressButton,
  pressInDialog,
  renderApp,
} from '../../support/renderApp';

jest.useFakeTimers();

const records = createSampleRecords(new Date(2027, 0, 10, 19, 42));

test('a row names the players, type, size, move count, date and event', async () => {
  await renderApp({ records });

  expect(
    await screen.findByLabelText(
      'Mina vs Tomas, Game · 19×19 · 87 moves, Today, 19:42, Thursday club night',
    ),
  ).toBeVisible();
});

test('the type filter hides other types', async () => {
  await renderApp({ records });

  await pressButton('Problems');

  expect(screen.getByText('Problem · 7×6 corner')).toBeVisible();
  expect(screen.queryByText('Mina vs Tomas')).toBeNull();
});

test('a search without matches offers all records again', async () => {
  await renderApp({ records });
  await pressButton('Search');
  fireEvent.changeText(
    screen.getByPlaceholderText('Player, event or comment'),
    'Shusaku',
  );

  await pressButton('Show all records');

  expect(screen.getByText('Mina vs Tomas')).toBeVisible();
});

test('deleting all selected records keeps those that the filter hides', async () => {
  const services = await renderApp({ records });
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Positions');

  await pressButton('Delete');
  await pressInDialog('Delete');

  await waitFor(() =>
    expect(screen.queryByTestId('confirm-dialog')).toBeNull(),
  );
  expect((await loadStoredRecords(services)).map(({ type }) => type)).toEqual([
    'game',
    'problem',
  ]);
});

test('a failed deletion is reported and keeps the record', async () => {
  const services = await renderApp({ records });
  services.failWrites(() => true);
  await pressButton('Select');
  await pressButton(/^Ada vs Jun/);

  await pressButton('Delete');
  await pressInDialog('Delete');

  expect(await screen.findByText(/^Your phone is full/)).toBeOnTheScreen();
  expect(await loadStoredRecords(services)).toHaveLength(records.length);
});

test('an unreadable record is reported beside the others', async () => {
  const services = createFakeServices();
  services.keyValueStorage.values.set('record:damaged', '{');

  await renderApp({ services, records });

  expect(await screen.findByText(/^1 record can’t be opened/)).toBeVisible();
  expect(screen.getByText('Mina vs Tomas')).toBeVisible();
});

test('a failed load can be retried', async () => {
  const services = createFakeServices();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest
    .spyOn(services.keyValueStorage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('database is locked'));
  await renderApp({ services, records });

  await pressButton('Try again');

  expect(await screen.findByText('Mina vs Tomas')).toBeVisible();
});
