import { startAnalysisProcess } from '../../support/analysisProcess';
import { selectEntries } from '../selectEntries';
import type { Evaluator } from '../types';
import { getBoard, readManifest, toCoordinatePairs } from './manifest';
import {
  isExact,
  printCountCheck,
  printScoringReport,
  type Estimate,
} from './report';

export const evaluateManifest: Evaluator = async options => {
  const entries = selectEntries(
    await readManifest(options.manifestPath),
    options.idFilter,
  );
  const analysisProcess = startAnalysisProcess(options.isJitless);
  const estimates: Estimate[] = [];
  for (const entry of entries) {
    const { output, elapsedMs } = await analysisProcess.runTask(
      'estimateDeadStones',
      getBoard(entry),
    );
    estimates.push({ entry, deadStones: output, elapsedMs });
  }
  analysisProcess.stopProcess();

  printCountCheck(entries);
  printScoringReport(estimates);
  return {
    results: estimates.map(({ entry, deadStones, elapsedMs }) => ({
      id: entry.id,
      deadStones: toCoordinatePairs(deadStones),
      elapsedMs,
    })),
    accuracy: estimates.filter(isExact).length / estimates.length,
  };
};
