import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { createEmptyBoard, listPoints } from '../../../src/go/board';
import { formatPoint } from '../../../src/go/coordinates';
import { COLORS, type Board, type Point } from '../../../src/types/board';

/** GNU Go, driven through the Go Text Protocol. */
export interface GnuGo {
  /** Resolves to the response text; rejects when the engine refuses. */
  sendCommand(command: string): Promise<string>;
  stopProcess(): void;
}

export function startGnuGo(executablePath: string): GnuGo {
  const child = spawn(executablePath, ['--mode', 'gtp', '--never-resign'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  return {
    async sendCommand(command) {
      child.stdin.write(`${command}\n`);
      let response = '';
      // An empty line ends a response.
      for (let line = await lines.next(); line.value; ) {
        response += `${line.value} `;
        line = await lines.next();
      }
      if (!response.startsWith('=')) {
        throw new Error(`GTP command "${command}" failed: ${response}`);
      }
      return response.slice(1).trim();
    },
    stopProcess: () => child.stdin.end(),
  };
}

/** Sends a command whose response is a list of vertices. */
export async function queryPoints(
  engine: GnuGo,
  command: string,
  boardSize: number,
): Promise<Point[]> {
  const vertices = (await engine.sendCommand(command)).split(/\s+/);
  return listPoints(createEmptyBoard(boardSize), null).filter(point =>
    vertices.includes(formatPoint(point, boardSize)),
  );
}

export async function clearBoard(
  engine: GnuGo,
  boardSize: number,
): Promise<void> {
  await engine.sendCommand(`boardsize ${boardSize}`);
  await engine.sendCommand('clear_board');
}

export async function loadBoard(engine: GnuGo, board: Board): Promise<void> {
  await clearBoard(engine, board.length);
  for (const color of COLORS) {
    for (const point of listPoints(board, color)) {
      const vertex = formatPoint(point, board.length);
      await engine.sendCommand(`play ${color} ${vertex}`);
    }
  }
}
