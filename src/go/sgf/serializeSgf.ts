import { APP_VERSION } from '../../appVersion';
import {
  MIN_HANDICAP_STONE_COUNT,
  type PointChange,
  type PointState,
  type Region,
  type Rules,
} from '../../types/board';
import type { GameInfo } from '../../types/gameInfo';
import type { GameRecord, Move } from '../../types/record';
import { getRegionOrigin } from '../coordinates';
import { getBoardSize, listSetupChanges } from '../replay';
import {
  encodePoint,
  encodeReal,
  encodeSimpleText,
  encodeText,
  serializeNode,
  type SgfProperties,
} from './syntax';

const RULE_SET_NAMES: Record<Rules, string> = {
  area: 'Chinese',
  territory: 'Japanese',
};
/** Study apps grade a line as correct when its last comment starts with this. */
const SOLUTION_COMMENT = 'RIGHT';

/** A point may appear once in a node, so its last change wins. */
function createSetupProperties(changes: PointChange[]): SgfProperties {
  const statesByPoint = new Map(
    changes.map(({ point, state }) => [encodePoint(point), state]),
  );
  const points = [...statesByPoint.keys()];
  const selectPoints = (state: PointState): string[] =>
    points.filter(point => statesByPoint.get(point) === state);
  return {
    AB: selectPoints('B'),
    AW: selectPoints('W'),
    AE: selectPoints(null),
  };
}

function encodeRegion(region: Region): string {
  const { x, y } = getRegionOrigin(region);
  const bottomRight = { x: x + region.cols - 1, y: y + region.rows - 1 };
  return `${encodePoint({ x, y })}:${encodePoint(bottomRight)}`;
}

/** SGF has no property for captures, so they follow the user's comment. */
function createComment(info: GameInfo): string {
  const { comment, capturesBlack, capturesWhite } = info;
  if (capturesBlack === 0 && capturesWhite === 0) {
    return comment;
  }
  return `${comment}\n\nCaptures by Black: ${capturesBlack}\nCaptures by White: ${capturesWhite}`;
}

function createRootNode(record: GameRecord): SgfProperties {
  const { info, region } = record;
  return {
    FF: ['4'],
    GM: ['1'],
    CA: ['UTF-8'],
    AP: [`Kifulight:${APP_VERSION}`],
    SZ: [String(getBoardSize(record))],
    KM: [encodeReal(info.komi)],
    RU: [RULE_SET_NAMES[info.rules]],
    PB: encodeSimpleText(info.blackName),
    BR: encodeSimpleText(info.blackRank),
    PW: encodeSimpleText(info.whiteName),
    WR: encodeSimpleText(info.whiteRank),
    DT: [info.date],
    EV: encodeSimpleText(info.event),
    RE: encodeSimpleText(info.result),
    HA:
      info.handicap >= MIN_HANDICAP_STONE_COUNT ? [String(info.handicap)] : [],
    VW: region ? [encodeRegion(region)] : [],
    ...createSetupProperties(listSetupChanges(record)),
    PL: [record.toMove],
    C: encodeText(createComment(info)),
  };
}

/** Corrections take a node of their own: setup and move properties must not share one. */
function createMoveNodes(move: Move): SgfProperties[] {
  const moveNode = {
    [move.color]: [move.point ? encodePoint(move.point) : ''],
  };
  return move.corrections.length > 0
    ? [moveNode, createSetupProperties(move.corrections)]
    : [moveNode];
}

/** Writes one FF[4] game tree. Concatenated results form a collection. */
export function serializeSgf(record: GameRecord): string {
  const moveNodes = record.moves.flatMap(createMoveNodes);
  if (record.type === 'problem' && moveNodes.length > 0) {
    moveNodes[moveNodes.length - 1].C = [SOLUTION_COMMENT];
  }
  const nodes = [createRootNode(record), ...moveNodes];
  return `(${nodes.map(serializeNode).join('\n')})\n`;
}
