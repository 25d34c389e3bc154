export { countScore, type ScoreCount, type ScoreInput } from './countScore';
export { toggleDeadGroup } from './toggleDeadGroup';
export { formatScoreResult, hasExcludedSekiEyes } from './totals';
