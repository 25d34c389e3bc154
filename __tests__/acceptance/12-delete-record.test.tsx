import { screen } from '@testing-library/react-native';
import { buildRecord } from '../../dev/samples/records';
import {
  performAccessibilityAction,
  pressInDialog,
  renderApp,
  restartApp,
} from '../support/renderApp';

jest.useFakeTimers();

test('a deleted record leaves the Library and does not return after a restart', async () => {
  const record = buildRecord({
    info: { blackName: 'Mina', whiteName: 'Tomas' },
  });
  const services = await renderApp({ records: [record] });

  // The swipe and this action share one handler; e2e/flows covers the real gesture.
  await performAccessibilityAction(/^Mina vs Tomas/, 'delete');
  await pressInDialog('Delete');
  expect(await screen.findByText('No records yet')).toBeVisible();

  await restartApp(services);
  expect(await screen.findByText('No records yet')).toBeVisible();
});
