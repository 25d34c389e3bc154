import { screen } from '@testing-library/react-native';
import { pressButton, restartApp } from '../support/renderApp';
import { openScoring } from '../support/scoring';

jest.useFakeTimers();

test('after 366 days Score is locked again and the saved result stays', async () => {
  const services = await openScoring();
  await screen.findByText('W+5.5');
  await pressButton('Save result');
  await screen.findByText('Result saved');

  services.clock.setOffsetDays(366);
  await restartApp(services);
  await pressButton(/^Untitled/);

  expect(await screen.findByText('White wins by 5.5 points')).toBeVisible();
  await pressButton('Score, locked');
  expect(await screen.findByText('Not active since 10 Jan 2028')).toBeVisible();
});
