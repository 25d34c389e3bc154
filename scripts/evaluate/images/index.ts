import path from 'node:path';
import { formatBoard } from '../../../src/go/board';
import type { RecognitionResult } from '../../../src/vision/types';
import { startAnalysisProcess } from '../../support/analysisProcess';
import { readImageManifest } from '../../support/imageManifest';
import { loadImage } from '../../support/loadImage';
import { selectEntries } from '../selectEntries';
import type { Evaluator } from '../types';
import { compareResult } from './compareResult';
import { writeOverlay } from './overlay';
import { printImageReport, type Outcome } from './report';

function serializeResult(result: RecognitionResult, outcome: Outcome): object {
  const isRecognized = result.status === 'recognized';
  return {
    id: outcome.entry.id,
    rows: isRecognized ? formatBoard(result.reading.board).split('\n') : null,
    region: isRecognized ? result.region : null,
    flaggedPoints: outcome.flaggedPoints.map(({ x, y }) => [x, y]),
    elapsedMs: outcome.elapsedMs,
  };
}

/** The accuracy is the share of entries that are exactly right, with or without a board. */
export const evaluateManifest: Evaluator = async options => {
  const entries = selectEntries(
    readImageManifest(options.manifestPath),
    options.idFilter,
  );
  const analysis = startAnalysisProcess(options.isJitless);
  const outcomes: Outcome[] = [];
  const results: object[] = [];
  try {
    for (const entry of entries) {
      const image = await loadImage(entry.file);
      const { output: result, ...times } = await analysis.runTask(
        entry.mode === 'corner' ? 'recognizeDiagram' : 'recognizeBoard',
        image,
      );
      const comparison = compareResult(entry, result);
      const outcome = { entry, ...comparison, ...times };
      outcomes.push(outcome);
      results.push(serializeResult(result, outcome));
      if (options.overlayDirectory !== null && !comparison.isExact) {
        const outputPath = path.join(
          options.overlayDirectory,
          `${entry.id}.jpg`,
        );
        await writeOverlay(outputPath, { image, result, comparison });
      }
    }
  } finally {
    analysis.stopProcess();
  }
  printImageReport(outcomes);
  const exactCount = outcomes.filter(outcome => outcome.isExact).length;
  return { results, accuracy: exactCount / outcomes.length };
};
