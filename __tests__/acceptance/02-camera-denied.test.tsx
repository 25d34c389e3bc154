import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakeServices';
import { openCapture } from '../support/capture';
import { pressButton } from '../support/renderApp';

jest.useFakeTimers();

test('without camera permission, New Capture offers the settings and Import', async () => {
  const services = createFakeServices();
  services.camera.store.setState({ permission: 'denied' });

  await openCapture(services);

  expect(screen.getByText('The camera is switched off')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  await pressButton('Open settings');
  expect(services.camera.store.getState().hasOpenedSystemSettings).toBe(true);
});
