import board from './board.json';
import capture from './capture.json';
import common from './common.json';
import detail from './detail.json';
import errors from './errors.json';
import exportSheet from './export.json';
import gameInfo from './gameInfo.json';
import library from './library.json';
import live from './live.json';
import moves from './moves.json';
import review from './review.json';
import scoring from './scoring.json';
import settings from './settings.json';
import store from './store.json';

export const ja = {
  board,
  capture,
  common,
  detail,
  errors,
  export: exportSheet,
  gameInfo,
  library,
  live,
  moves,
  review,
  scoring,
  settings,
  store,
};
