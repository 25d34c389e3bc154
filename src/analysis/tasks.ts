// Each task takes one argument and exchanges only plain data and typed arrays,
// because its input and output are copied between runtimes.
export { analyzeLiveFrame } from '../live/frameAnalysis';
export { estimateDeadStones } from '../go/deadStones';
export { readBoard } from '../vision/readBoard';
export { recognizeBoard } from '../vision/recognizeBoard';
export { readDiagram } from '../vision/diagram/readDiagram';
export { recognizeDiagram } from '../vision/diagram/recognizeDiagram';
