import { orientFrame } from '../../src/vision/localFrame';

const ORIGIN = { x: 0, y: 0 };
const UPRIGHT_FRAME = {
  origin: ORIGIN,
  xAxis: { x: 10, y: 2 },
  yAxis: { x: -1, y: 8 },
};

test.each([
  ['upright', { x: 10, y: 2 }, { x: -1, y: 8 }],
  ['rotated by 90°', { x: -1, y: 8 }, { x: -10, y: -2 }],
  ['rotated by 180°', { x: -10, y: -2 }, { x: 1, y: -8 }],
  ['mirrored', { x: 10, y: 2 }, { x: 1, y: -8 }],
])(
  'orientFrame returns the upright frame for one that is %s',
  (_, xAxis, yAxis) => {
    expect(orientFrame({ origin: ORIGIN, xAxis, yAxis })).toEqual(
      UPRIGHT_FRAME,
    );
  },
);
