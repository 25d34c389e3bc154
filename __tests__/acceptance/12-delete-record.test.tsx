import { fireEvent, screen } from '@testing-library/react-native';
import { buildRecord } from '../../dev/samples/records';
import { pressInDialog, renderApp, restartApp } from '../support/renderApp';

test('a deleted record leaves the Library and does not return after a restart', async () => {
  const record = buildRecord({
    info: { blackName: 'Mina', whiteName: 'Tomas' },
  });
  const services = await renderApp({ records: [record] });

  // The swipe and this action share one handler; e2e/flows covers the real gesture.
  fireEvent(
    await screen.findByLabelText(/^Mina vs Tomas/),
    'accessibilityAction',
    { nativeEvent: { actionName: 'delete' } },
  );
  await pressInDialog('Delete');
  expect(await screen.findByText('No records yet')).toBeVisible();

  await restartApp(services);
  expect(await screen.findByText('No records yet')).toBeVisible();
});
