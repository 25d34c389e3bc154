export { acceptProposal, finishRecording, undoLastMove } from './actions';
export { applyFrameResult, createFrameRequest } from './advance';
export { correctBoard } from './correction';
export { attachPhoto, isPhotoNeeded, listPhotoUris } from './photos';
export {
  applyRecordingToRecord,
  createLiveSession,
  resumeRecording,
} from './session';
export { getNextColor, interruptRecording, startRecording } from './state';
export type {
  LiveState,
  LiveStatus,
  Proposal,
  Unclear,
  UnclearReason,
} from './types';
