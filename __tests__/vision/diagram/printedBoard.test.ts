import {
  createRandomPosition,
  renderBoardScene,
  renderDiagramScene,
} from '../../../dev/synthetic';
import { BOARD_SIZES } from '../../../src/types/board';
import {
  hasPrintedStones,
  recognizePrintedBoard,
} from '../../../src/vision/diagram/printedBoard';
import { ImagePyramid } from '../../../src/vision/imagePyramid';
import { readBoard } from '../../../src/vision/readBoard';
import { recognizeBoard } from '../../../src/vision/recognizeBoard';

function renderFigure(size, isWholeBoard = true) {
  const board = createRandomPosition({
    seed: size,
    columnCount: size,
    density: 0.35,
  });
  const side = (size + 3) * 34;
  const scene = renderDiagramScene({
    board,
    corner: 'tl',
    isWholeBoard,
    seed: 1,
    width: side,
    height: side,
    style: { numberedRatio: 0.7 },
  });
  return { ...scene, board };
}

test.each(BOARD_SIZES)(
  'Full board mode reads a numbered figure of size %i',
  size => {
    const { image, board } = renderFigure(size);
    expect(recognizeBoard(image)).toMatchObject({
      region: null,
      reading: { board },
    });
  },
);

test('Full board mode reads a figure under corners placed by hand', () => {
  const { image, grid, board } = renderFigure(9);
  expect(readBoard({ image, grid }).board).toEqual(board);
});

test('a 9×9 corner with open sides is not a whole board', () => {
  const { image } = renderFigure(9, false);
  expect(recognizePrintedBoard(new ImagePyramid(image))).toBeNull();
});

test('a physical board does not count as printed', () => {
  const board = createRandomPosition({ seed: 1, columnCount: 9, density: 0.3 });
  const { image, grid } = renderBoardScene({
    board,
    seed: 1,
    width: 400,
    height: 400,
  });
  expect(
    hasPrintedStones(new ImagePyramid(image), { grid, reading: { board } }),
  ).toBe(false);
});
