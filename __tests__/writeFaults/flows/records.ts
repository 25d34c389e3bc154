import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseMoves } from '../../../dev/samples/games';
import { buildRecord } from '../../../dev/samples/records';
import { createGrid, NINE_STONES } from '../../support/capture';
import {
  pressButton,
  pressInDialog,
  renderApp,
  tapPoint,
} from '../../support/renderApp';
import { buildFinishedRecord } from '../../support/scoring';
import {
  addMovePhotos,
  hasLabel,
  hasText,
  openRecord,
  pressButtons,
  storePhoto,
  storeWithPhotos,
  UNRELATED,
} from './support';

const POSITION = buildRecord({
  id: 'position',
  boardSize: 9,
  photoUri: 'photos/position/0.jpg',
  grid: createGrid(NINE_STONES),
});
const PROBLEM = buildRecord({
  type: 'problem',
  boardSize: null,
  region: { cols: 4, rows: 3, corner: 'tl' },
});
const GAME = buildRecord({
  id: 'game',
  type: 'game',
  boardSize: 9,
  moves: addMovePhotos('game', parseMoves(9, 'E5 C3')),
  info: { event: 'League' },
});

const pressSave = () => pressButton('Save');

const CONFIRM_DELETION = {
  perform: () => pressInDialog('Delete'),
  isConfirmed: () => hasLabel('New Capture') && !hasLabel(/^Untitled/),
  expected: { records: [UNRELATED] },
};

export const RECORD_FLOWS = {
  'editing a position': {
    open: services => openRecord(services, POSITION),
    async perform() {
      // Opening the editor decodes the photo into a temporary file.
      await pressButton('Edit position');
      await pressButtons('White', 'Save');
    },
    retry: pressSave,
    isConfirmed: () => hasLabel('Export'),
    expected: {
      records: [{ toMove: 'W', photoUri: true }, UNRELATED],
    },
  },

  'editing game info': {
    async open(services) {
      await openRecord(services, POSITION);
      await pressButton('Edit Info');
      const field = await screen.findByLabelText('Event');
      await act(async () => fireEvent.changeText(field, 'Club night'));
    },
    perform: pressSave,
    isConfirmed: () => hasText('Game info saved'),
    expected: { records: [{ info: { event: 'Club night' } }, UNRELATED] },
  },

  'entering a solution': {
    tapsPoints: true,
    async open(services) {
      await openRecord(services, PROBLEM);
      await pressButton('Solution');
      await screen.findByLabelText('Clear');
      await tapPoint('A19');
    },
    perform: pressSave,
    isConfirmed: () => hasLabel('Export'),
    expected: { records: [{ moves: [{ point: { x: 0, y: 0 } }] }, UNRELATED] },
  },

  'deleting a move that has a photo': {
    async open(services) {
      await openRecord(services, GAME);
      await pressButton('Fix this move');
      await screen.findByText('Fix a move');
      await pressButton('Delete');
    },
    perform: pressSave,
    isConfirmed: () => hasText('Moves saved'),
    expected: { records: [{ moves: [{ photoUri: true }] }, UNRELATED] },
  },

  'saving a score': {
    async open(services) {
      services.analyzer.runTask = async () => [];
      await openRecord(services, buildFinishedRecord(), 'scoring');
      await pressButton('Score');
      await screen.findByText('W+5.5');
      await pressButton('Decrease Komi');
    },
    perform: () => pressButton('Save result'),
    isConfirmed: () => hasText('Result saved'),
    expected: {
      records: [{ score: { margin: 5 }, info: { result: 'W+5' } }, UNRELATED],
    },
  },

  'deleting a record': {
    ...CONFIRM_DELETION,
    async open(services) {
      await openRecord(services, GAME);
      await pressButton('Delete');
    },
  },

  'deleting several records': {
    ...CONFIRM_DELETION,
    async open(services) {
      await storeWithPhotos(services, [POSITION, GAME]);
      await renderApp({ services });
      await pressButtons('Select', 'Select all', /^Ada vs Jun/, 'Delete');
    },
  },

  'the clean-up at start-up': {
    async open(services) {
      await storeWithPhotos(services, [GAME]);
      await storePhoto(services, 'photos/game/unreferenced.jpg');
      await storePhoto(services, 'photos/deleted/0.jpg');
    },
    perform: services => renderApp({ services }),
    isConfirmed: () => hasLabel(/^Untitled/),
    expected: {
      records: [{ moves: [{ photoUri: true }, { photoUri: true }] }, UNRELATED],
    },
  },
};
