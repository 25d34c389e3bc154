import { parseBoard } from '../../../src/go/board';
import {
  createBlankImage,
  createRecognition,
  NINE_STONES,
  openCapture,
  takePhoto,
} from '../../support/capture';
import { pressButton, tapPoint } from '../../support/renderApp';
import { hasLabel, hasText, pressButtons, UNRELATED } from './support';

const PROBLEM = parseBoard(`
  . . .
  . X O
`);

function scriptCamera(services, result = createRecognition(NINE_STONES)) {
  services.analyzer.runTask = async () => result;
  services.camera.store.setState({ scene: createBlankImage() });
  return services;
}

async function openNineByNineCapture(services) {
  await openCapture(scriptCamera(services));
  await pressButton('9×9');
}

async function setPickedPhoto({ imageCodec, photoPicker }) {
  photoPicker.setPickedUri(await imageCodec.encodeJpeg(createBlankImage()));
}

const OPEN_REVIEW = {
  isConfirmed: () => hasText('Check the board'),
  expected: { records: [UNRELATED] },
};

const SAVE_POSITION = {
  perform: () => pressButton('Save'),
  isConfirmed: () => hasLabel('Export'),
};

export const CAPTURE_FLOWS = {
  'dismissing the first-use tip': {
    open: openCapture,
    perform: () => pressButton('Got it'),
    isConfirmed: () => !hasLabel('Got it'),
    expected: { settings: { hasSeenFramingTip: true } },
  },

  'taking a photo': {
    ...OPEN_REVIEW,
    open: openNineByNineCapture,
    perform: () => pressButton('Take photo'),
  },

  'importing a photo': {
    ...OPEN_REVIEW,
    async open(services) {
      await setPickedPhoto(services);
      await openNineByNineCapture(services);
    },
    perform: () => pressButton('Import'),
  },

  'saving a photographed position': {
    ...SAVE_POSITION,
    async open(services) {
      await takePhoto(scriptCamera(services));
      await pressButton('White');
    },
    expected: { records: [{ photoUri: true, toMove: 'W' }, UNRELATED] },
  },

  'saving a position entered by hand': {
    ...SAVE_POSITION,
    tapsPoints: true,
    async open(services) {
      await openNineByNineCapture(services);
      await pressButton('Enter a position by hand');
      await tapPoint('A1');
    },
    expected: {
      records: [{ photoUri: false, setupBlack: [{ x: 0, y: 8 }] }, UNRELATED],
    },
  },

  'saving an imported problem with Save and next': {
    async open(services) {
      const recognition = createRecognition(PROBLEM, { corner: 'br' });
      await setPickedPhoto(services);
      await openCapture(scriptCamera(services, recognition));
      await pressButtons('Corner', 'Import', 'White to play');
    },
    perform: () => pressButton('Save and next'),
    isConfirmed: () => hasLabel('Take photo'),
    expected: {
      records: [{ type: 'problem', photoUri: true, toMove: 'W' }, UNRELATED],
    },
  },
};
