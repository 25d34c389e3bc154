import { runAnalysisTask } from '../src/analysis';
import type { AppServices } from '../src/services';
import { createFakeBilling, type FakeBilling } from './billing.fake';
import { createFakeCamera, type FakeCamera } from './camera.fake';
import { createFakeClock, type FakeClock } from './clock.fake';
import { createFakeCloudFiles, type FakeCloudFiles } from './cloudFiles.fake';
import { FakeDatePicker } from './datePicker.fake';
import {
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeScreenReader,
  type FakeHaptics,
  type FakeKeepAwake,
} from './device.fake';
import { createFakeFileSystem, type FakeFileSystem } from './fileSystem.fake';
import { createFakeImageCodec } from './imageCodec.fake';
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from './keyValueStorage.fake';
import { createFakeNetwork, type FakeNetwork } from './network.fake';
import {
  createFakePhotoPicker,
  type FakePhotoPicker,
} from './photoPicker.fake';
import {
  createFakeClipboard,
  createFakeSharing,
  type FakeClipboard,
  type FakeSharing,
} from './sharing.fake';
import { addWriteFaults, type WriteFaults } from './writeFaults';

export interface FakeServices extends AppServices, WriteFaults {
  billing: FakeBilling;
  camera: FakeCamera;
  clipboard: FakeClipboard;
  clock: FakeClock;
  cloudFiles: FakeCloudFiles;
  fileSystem: FakeFileSystem;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  keyValueStorage: FakeKeyValueStorage;
  network: FakeNetwork;
  photoPicker: FakePhotoPicker;
  sharing: FakeSharing;
}

/** In-memory services for tests. Analysis is the real code, on the calling thread. */
export function createFakeServices(): FakeServices {
  const clock = createFakeClock(new Date(2027, 0, 10, 19, 42));
  const imageCodec = createFakeImageCodec();
  return addWriteFaults<Omit<FakeServices, keyof WriteFaults>>({
    analyzer: { runTask: async (name, input) => runAnalysisTask(name, input) },
    billing: createFakeBilling({ clock }),
    camera: createFakeCamera(imageCodec),
    clipboard: createFakeClipboard(),
    clock,
    cloudFiles: createFakeCloudFiles(),
    DatePicker: FakeDatePicker,
    fileSystem: createFakeFileSystem(),
    haptics: createFakeHaptics(),
    imageCodec,
    initialWindowMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
    },
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: createFakeKeyValueStorage(),
    localization: { getLanguageTags: () => ['en-US'] },
    network: createFakeNetwork(),
    photoPicker: createFakePhotoPicker(),
    // With a screen reader on, each board point is an element that tests can find.
    screenReader: createFakeScreenReader(true),
    sharing: createFakeSharing(),
  });
}
