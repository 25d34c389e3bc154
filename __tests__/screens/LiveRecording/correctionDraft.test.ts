import { createSimulatedGrid } from '../../../dev/simulation/observation';
import { rotateDraft } from '../../../src/go/draft';
import { startRecording } from '../../../src/live';
import {
  createCorrection,
  createCorrectionDraft,
} from '../../../src/screens/LiveRecording/correctionDraft';
import {
  createFrame,
  createLiveServices,
  playBoard,
} from '../../support/liveServices';

const { analyzer } = createLiveServices();
const board = playBoard('C3 G6 D7');
const live = startRecording({
  grid: createSimulatedGrid(9),
  board,
  firstColor: 'W',
});

test('flags each point where the frame differs from the record', async () => {
  const draft = await createCorrectionDraft(
    analyzer,
    live,
    createFrame(playBoard('C3 G6')),
  );
  expect(draft.board).toEqual(playBoard('C3 G6'));
  expect(draft.flaggedPoints).toEqual([{ x: 3, y: 2 }]);
});

test('shows the record, not the frame, while the board is being cleared', async () => {
  const cleared = {
    ...live,
    status: 'unclear',
    unclear: { reason: 'boardRearranged', points: [] },
  };
  const draft = await createCorrectionDraft(
    analyzer,
    cleared,
    createFrame(playBoard('')),
  );
  expect(draft.board).toEqual(board);
});

test('turns corners placed by hand to the orientation of the record', async () => {
  const draft = await createCorrectionDraft(analyzer, live, null);
  const rotatedDraft = { ...rotateDraft(draft), isGridManual: true };
  expect(createCorrection(live, draft, rotatedDraft)).toEqual({
    board,
    grid: live.grid,
  });
});

test('passes on the side to move when the player changed it', async () => {
  const draft = await createCorrectionDraft(analyzer, live, null);
  expect(
    createCorrection(live, draft, { ...draft, toMove: 'B' }).nextColor,
  ).toBe('B');
});
