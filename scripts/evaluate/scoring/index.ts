import { startAnalysisProcess } from '../../support/analysisProcess';
import type { Evaluator } from '../types';
import { getBoard, readManifest, toPairs } from './manifest';
import { isExact, printCountCheck, printReport, type Estimate } from './report';

export const evaluate: Evaluator = async options => {
  const entries = (await readManifest(options.manifestPath)).filter(entry =>
    entry.id.includes(options.idFilter),
  );
  if (entries.length === 0) {
    throw new RangeError(`no entry has an id containing "${options.idFilter}"`);
  }
  const analysisProcess = startAnalysisProcess(options.isJitless);
  const estimates: Estimate[] = [];
  for (const entry of entries) {
    const { output, elapsedMs } = await analysisProcess.runTask(
      'estimateDeadStones',
      getBoard(entry),
    );
    estimates.push({ entry, deadStones: output, elapsedMs });
  }
  analysisProcess.stop();

  printCountCheck(entries);
  printReport(estimates);
  return {
    results: estimates.map(({ entry, deadStones, elapsedMs }) => ({
      id: entry.id,
      deadStones: toPairs(deadStones),
      elapsedMs,
    })),
    accuracy: estimates.filter(isExact).length / estimates.length,
  };
};
