/** How a simulated game is played and filmed. */
export interface PlayProfile {
  width: number;
  height: number;
  /** Relative frequency of 0, 1, 2, … new moves in a frame. */
  moveCountWeights: readonly number[];
  /** The chance of a hand in a frame that has a new move. */
  handAfterMoveProbability: number;
  /** The chance of a hand in a frame that has none. */
  idleHandProbability: number;
  /** The chance that captured stones are still on the board in the next frame. */
  slowCaptureProbability: number;
  /** The chance per frame that the board is pushed by up to `MAX_BUMP_CELLS`. */
  bumpProbability: number;
}

/** A move every third frame; one in seven is answered before the next frame. */
export const NORMAL_PROFILE: PlayProfile = {
  width: 640,
  height: 480,
  moveCountWeights: [0.7, 0.25, 0.05],
  handAfterMoveProbability: 0.5,
  idleHandProbability: 0.2,
  slowCaptureProbability: 0.5,
  bumpProbability: 0.005,
};

/** More than one move per frame on average, so that two frames rarely agree. */
export const BLITZ_PROFILE: PlayProfile = {
  width: 480,
  height: 360,
  moveCountWeights: [0.25, 0.35, 0.25, 0.15],
  handAfterMoveProbability: 0.4,
  idleHandProbability: 0.4,
  slowCaptureProbability: 0.25,
  bumpProbability: 0.005,
};

export const PROFILES = { normal: NORMAL_PROFILE, blitz: BLITZ_PROFILE };
