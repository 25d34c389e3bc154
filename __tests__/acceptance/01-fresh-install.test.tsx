import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

test('a fresh install shows the empty message and no records', async () => {
  await renderApp();

  expect(
    await screen.findByText(
      'No records yet — tap New Capture to photograph a board.',
    ),
  ).toBeVisible();
  expect(screen.queryByTestId('record-list')).toBeNull();
});
