import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';
import { buildFinishedRecord } from '../support/scoring';

test('without an unlock, Score opens the Store instead of Scoring', async () => {
  await renderApp({ records: [buildFinishedRecord()] });
  await pressButton(/^Untitled/);

  await pressButton('Score, locked');

  expect(await screen.findByText('$2.99')).toBeVisible();
  expect(screen.queryByLabelText('Save result')).toBeNull();
});
