import { screen } from '@testing-library/react-native';
import {
  applyChanges,
  createEmptyBoard,
  parseBoard,
} from '../../../src/go/board';
import { deferNextWrite } from '../../support/deferWrite';
import { loadOnlyRecord, pressButton, tapPoint } from '../../support/renderApp';
import {
  buildFinishedRecord,
  FINISHED_BOARD,
  openScoring,
} from '../../support/scoring';

jest.useFakeTimers();

const recordWithDeadStone = buildFinishedRecord(
  applyChanges(FINISHED_BOARD, [{ point: { x: 0, y: 0 }, state: 'W' }]),
);

test('dead stones are marked on opening', async () => {
  await openScoring(recordWithDeadStone);

  expect(
    await screen.findByLabelText('A9, white, dead, Black’s territory'),
  ).toBeVisible();
});

test('tapping a dead group revives it', async () => {
  await openScoring(recordWithDeadStone);
  await screen.findByText('W+5.5');

  await tapPoint('A9');

  expect(screen.getByLabelText(/^A9, white(?!, dead)/)).toBeVisible();
  expect(screen.queryByText('W+5.5')).toBeNull();
});

test('the marks can be cleared', async () => {
  await openScoring(recordWithDeadStone);
  await screen.findByText('W+5.5');

  await pressButton('Clear dead stones');

  expect(screen.queryByLabelText(/, dead/)).toBeNull();
});

test('prisoners entered under Territory rules are counted and saved', async () => {
  const services = await openScoring();
  await screen.findByText('W+5.5');

  await pressButton('Territory');
  await pressButton('Increase Captured by Black');
  await pressButton('Save result');

  await screen.findByText('Result saved');
  const { info } = await loadOnlyRecord(services);
  expect(info).toMatchObject({
    rules: 'territory',
    capturesBlack: 1,
    result: 'W+4.5',
  });
});

test('handicap compensation is a line of the explanation', async () => {
  await openScoring(buildFinishedRecord(FINISHED_BOARD, { handicap: 3 }));
  await screen.findByText('W+5.5');

  await pressButton('Handicap compensation');
  await pressButton(/^W\+8\.5/);

  expect(
    await screen.findByLabelText('Handicap compensation: Black 0, White 3'),
  ).toBeVisible();
});

test('an open border is pointed out', async () => {
  const openBoard = applyChanges(FINISHED_BOARD, [
    { point: { x: 4, y: 0 }, state: null },
  ]);

  await openScoring(buildFinishedRecord(openBoard));

  expect(await screen.findByText(/^An open border/)).toBeVisible();
});

test('a failed save keeps the screen open', async () => {
  const services = await openScoring();
  await screen.findByText('W+5.5');
  services.failWrites(() => true);

  await pressButton('Save result');

  expect(await screen.findByText(/^Your phone is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Save result')).toBeEnabled();
});

test('leaving with changes asks first', async () => {
  await openScoring();
  await screen.findByText('W+5.5');
  await pressButton('Territory');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test.each([
  ['an empty board', createEmptyBoard(9), 'W+6.5'],
  [
    'a board of one color',
    parseBoard('. . . . X . . . .\n'.repeat(9)),
    'B+74.5',
  ],
])('scores %s', async (_, board, expectedResult) => {
  await openScoring(buildFinishedRecord(board));

  expect(await screen.findByText(expectedResult)).toBeVisible();
});

test('leaving during a save stays on the record', async () => {
  const services = await openScoring();
  await screen.findByText('W+5.5');
  const finishWrite = deferNextWrite(services);
  await pressButton('Save result');
  await pressButton('Back');

  await finishWrite();

  await screen.findByText('Result saved');
  expect(screen.getByLabelText('Edit Info')).toBeVisible();
});
