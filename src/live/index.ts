export { acceptProposal, finishRecording, undoLastMove } from './actions';
export { applyFrameResult } from './applyFrameResult';
export { correctBoard } from './correction';
export { createFrameRequest } from './frameAnalysis';
export { attachPhoto, isPhotoNeeded, listPhotoUris } from './photos';
export {
  applyRecordingToRecord,
  createLiveSession,
  resumeRecording,
} from './session';
export { getNextColor, interruptRecording, startRecording } from './state';
export type { LiveState, Proposal, UnclearReason } from './types';
