import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/renderApp';
import { openScoring } from '../support/scoring';

jest.useFakeTimers();

test('area 41 against 40 with komi 6.5 shows W+5.5 and explains it', async () => {
  await openScoring();
  expect(await screen.findByText('W+5.5')).toBeVisible();

  await pressButton(/^W\+5\.5/);

  expect(
    await screen.findByLabelText('Total: Black 41, White 46.5'),
  ).toBeVisible();
  expect(screen.getByText('40 + 6.5 = 46.5')).toBeVisible();
});
