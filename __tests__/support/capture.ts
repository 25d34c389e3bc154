import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakeServices';
import { parseBoard } from '../../src/go/board';
import { createCenteredGrid } from '../../src/go/draft';
import { createReading } from './reading';
import {
  performAccessibilityAction,
  pressButton,
  renderApp,
} from './renderApp';

const UNCERTAIN_CONFIDENCE = 0.69;

export const NINE_STONES = parseBoard(`
  . . . . . . . . .
  . . . . . . . . .
  . . X . . . O . .
  . . . . . X O . .
  . . . . X O . . .
  . . . X . . . . .
  . . X . . . O . .
  . . . . . . . . .
  . . . . . . . . .
`);

export function createBlankImage(side = 64) {
  return { width: side, height: side, data: new Uint8Array(side * side * 4) };
}

export function createGrid(board) {
  return createCenteredGrid(createBlankImage(), {
    columnCount: board[0].length,
    rowCount: board.length,
  });
}

export function createRecognition(
  board,
  { uncertainPoints = [], corner = null } = {},
) {
  const reading = createReading(board);
  for (const { x, y } of uncertainPoints) {
    reading.confidences[y][x] = UNCERTAIN_CONFIDENCE;
  }
  return {
    status: 'recognized',
    grid: createGrid(board),
    reading,
    region: corner && { cols: board[0].length, rows: board.length, corner },
  };
}

/** Fakes whose recognizer returns `result`; each re-reading waits in `readRequests`. */
export function createScriptedServices(
  result = createRecognition(NINE_STONES),
) {
  const services = createFakeServices();
  const readRequests = [];
  const removedUris = [];
  const runTask = (name, input) =>
    name.startsWith('recognize')
      ? Promise.resolve(result)
      : new Promise((resolve, reject) =>
          readRequests.push({
            name,
            grid: input.grid,
            resolveReading: board =>
              act(async () => resolve(createReading(board))),
            rejectReading: error => act(async () => reject(error)),
          }),
        );
  services.camera.store.setState({ scene: createBlankImage() });
  services.fileSystem.removeTemporaryFile = async uri => removedUris.push(uri);
  return { ...services, analyzer: { runTask }, readRequests, removedUris };
}

export async function openCapture(services = createScriptedServices()) {
  await renderApp({ services });
  await pressButton('New Capture');
  return services;
}

/** Takes a photo after choosing the size or mode `option`, and waits for Review. */
export async function takePhoto(
  services = createScriptedServices(),
  option = '9×9',
) {
  await openCapture(services);
  await pressButton(option);
  await pressButton('Take photo');
  await screen.findByText(/^Check the/);
  return services;
}

/** Moves the top-left handle one step to the right, as a screen reader does. */
export function moveHandle() {
  return performAccessibilityAction('Top-left corner handle', 'moveRight');
}

export async function copySgf(services) {
  await pressButton('Export');
  await pressButton(/^Copy SGF/);
  await screen.findByText('SGF copied');
  return services.clipboard.getText();
}
