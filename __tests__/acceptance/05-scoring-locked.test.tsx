import { screen } from '@testing-library/react-native';
import { openRecord, pressButton } from '../support/renderApp';
import { buildFinishedRecord } from '../support/scoring';

jest.useFakeTimers();

test('without an unlock, Score opens the Store instead of Scoring', async () => {
  await openRecord(buildFinishedRecord());

  await pressButton('Score, locked');

  expect(await screen.findByText('$2.99')).toBeVisible();
  expect(screen.queryByLabelText('Save result')).toBeNull();
});
