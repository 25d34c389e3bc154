import { screen } from '@testing-library/react-native';
import { buildRecord } from '../../dev/samples/records';
import { pressButton, renderApp } from '../support/renderApp';

jest.useFakeTimers();

test('a screen that crashes offers the way back to the Library', async () => {
  const services = await renderApp({
    records: [buildRecord({ photoUri: 'photos/a/1.jpg' })],
  });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(services.fileSystem, 'getDocumentUri').mockImplementation(() => {
    throw new Error('injected render failure');
  });
  await pressButton(/^Untitled/);

  await pressButton('Back to Library');

  expect(await screen.findByLabelText(/^Untitled/)).toBeVisible();
});
