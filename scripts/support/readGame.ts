import { readFileSync } from 'node:fs';
import {
  parse,
  parseCompressedVertices,
  parseVertex,
  type SgfNode,
} from '@sabaki/sgf';
import type { ScriptedGame, ScriptedMove } from '../../dev/simulation/script';
import { applyChanges, createEmptyBoard } from '../../src/go/board';
import { COLORS } from '../../src/types/board';

const DEFAULT_SIZE = 19;

/** Reads the setup stones and the main line of an SGF file. */
export function readGame(filePath: string): ScriptedGame {
  const [root] = parse(readFileSync(filePath, 'utf8'));
  const size = Number(root.data.SZ?.[0] ?? DEFAULT_SIZE);
  let setup = createEmptyBoard(size);
  const moves: ScriptedMove[] = [];
  for (let node: SgfNode = root; node; node = node.children[0]) {
    for (const color of COLORS) {
      const stones = node.data[`A${color}`]?.flatMap(parseCompressedVertices);
      setup = applyChanges(
        setup,
        (stones ?? []).map(([x, y]) => ({ point: { x, y }, state: color })),
      );
      for (const [x, y] of node.data[color]?.map(parseVertex) ?? []) {
        const isPass = x < 0 || x >= size;
        moves.push({ color, point: isPass ? null : { x, y } });
      }
    }
  }
  return { setup, moves };
}
