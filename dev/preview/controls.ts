import { BILLING_MODES } from '../billing.fake';
import { CLOUD_MODES } from '../cloudFiles.fake';
import { LIVE_GAME_NAMES } from './liveCamera/games';
import { LIVE_VIEWS } from './liveCamera/frameContent';
import { READ_MODES } from './readFaults';
import { SCENE_NAMES } from './scenes';

/** Each control is also a URL parameter. Its first option is the default. */
export const CONTROLS = {
  scene: { label: 'Camera scene', options: SCENE_NAMES },
  liveGame: { label: 'Live game', options: LIVE_GAME_NAMES },
  livePace: {
    label: 'Live players',
    options: ['steady', 'twoQuickMoves', 'manual'],
  },
  liveView: { label: 'Live camera shows', options: LIVE_VIEWS },
  camera: {
    label: 'Camera',
    options: ['granted', 'denied', 'noCamera', 'cameraError'],
  },
  network: { label: 'Network', options: ['online', 'offline'] },
  billing: { label: 'App store', options: BILLING_MODES },
  cloud: { label: 'Dropbox', options: CLOUD_MODES },
  disk: { label: 'Disk', options: ['available', 'fullForPhotos', 'full'] },
  reads: { label: 'Storage reads', options: READ_MODES, restartsApp: true },
  clockOffset: { label: 'Days from now', options: ['0', '200', '366'] },
  screenReader: {
    label: 'Screen reader',
    options: ['on', 'off'],
    restartsApp: true,
  },
  unlock: {
    label: 'Already bought',
    options: ['none', 'scoring', 'recording'],
    restartsApp: true,
  },
  library: {
    label: 'Add records',
    options: ['none', 'sample', 'large', 'damaged'],
    restartsApp: true,
  },
} as const;

export type ControlName = keyof typeof CONTROLS;
export type ControlValues = {
  [Name in ControlName]: (typeof CONTROLS)[Name]['options'][number];
};

export const CONTROL_NAMES = Object.keys(CONTROLS) as ControlName[];

export function parseControls(query: URLSearchParams): ControlValues {
  const entries = CONTROL_NAMES.map(name => {
    const options: readonly string[] = CONTROLS[name].options;
    return [
      name,
      options.find(option => option === query.get(name)) ?? options[0],
    ];
  });
  return Object.fromEntries(entries);
}

declare global {
  interface Window {
    /** Changes controls of the running app; the panel and the browser tests call it. */
    setPreviewControls?(changes: Partial<ControlValues>): void;
    /** Plays `moveOffset` moves of the live game at once; a negative value takes moves back. */
    playLiveMoves?(moveOffset: number): void;
  }
}
