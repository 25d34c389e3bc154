import { screen } from '@testing-library/react-native';
import { createFakeScreenReader } from '../../dev/device.fake';
import { createFakeServices } from '../../dev/fakeServices';
import { buildRecord } from '../../dev/samples/records';
import { openRecord } from '../support/renderApp';

jest.useFakeTimers();

test.each([
  ['on', 81],
  ['off', 0],
])(
  'with the screen reader %s, a 9×9 board has %d point elements',
  async (state, expectedCount) => {
    const screenReader = createFakeScreenReader(state === 'on');

    await openRecord(buildRecord({ boardSize: 9 }), {
      services: { ...createFakeServices(), screenReader },
    });

    await screen.findByLabelText(/^Go board, 9×9/);
    expect(screen.queryAllByLabelText(/^[A-J]\d, /)).toHaveLength(
      expectedCount,
    );
  },
);
