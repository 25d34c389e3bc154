import { act, screen, userEvent } from '@testing-library/react-native';
import { renderBoardScene } from '../../dev/synthetic';
import { createFrame, createLiveServices } from './liveServices';
import { pressButton, renderApp } from './renderApp';
import { advanceTime } from './timers';

/** Puts a rendered board in front of the camera. */
export function showRenderedBoard(services, board, hand = undefined) {
  const { image } = renderBoardScene({
    board,
    hand,
    seed: 1,
    width: 640,
    height: 640,
  });
  return act(async () => services.camera.store.setState({ scene: image }));
}

/** Shows `content` to the camera for long enough to be confirmed. */
export async function showFrame(services, content) {
  await act(async () =>
    services.camera.store.setState({ scene: createFrame(content) }),
  );
  await advanceTime();
}

export async function openLiveSetup(services) {
  await renderApp({ services, unlock: 'recording' });
  await pressButton('Live Record');
  return services;
}

export async function startLiveRecording(services = createLiveServices()) {
  await openLiveSetup(services);
  await screen.findByText('Board found');
  await pressButton('Start');
  await screen.findByText('Watching');
  return services;
}

export async function openCorrection() {
  await userEvent.press(screen.getAllByLabelText('Correct')[0]);
  await screen.findByText('Correct the board');
}
