export { countScore } from './countScore';
export { toggleDeadGroup } from './toggleDeadGroup';
export { formatScoreResult, hasExcludedSekiEyes } from './totals';
