import type { AppServices } from '../../src/services';
import { createFakeBilling } from '../billing.fake';
import { createWorkerAnalyzer } from '../browser/analyzer';
import { BrowserDatePicker } from '../browser/DatePicker';
import { createBrowserFileSystem } from '../browser/fileSystem';
import { browserImageCodec } from '../browser/imageCodec';
import { createBrowserKeyValueStorage } from '../browser/keyValueStorage';
import { browserPhotoPicker } from '../browser/photoPicker';
import { browserSharing } from '../browser/sharing';
import { createFakeCamera } from '../camera.fake';
import { createFakeClock } from '../clock.fake';
import { createFakeCloudFiles } from '../cloudFiles.fake';
import {
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeScreenReader,
} from '../device.fake';
import type { FakeServices } from '../fakeServices';
import { createFakeNetwork } from '../network.fake';
import { addWriteFaults } from '../writeFaults';
import type { ControlValues } from './controls';

export type PreviewServices = AppServices &
  Pick<
    FakeServices,
    'billing' | 'camera' | 'clock' | 'cloudFiles' | 'network' | 'failWrites'
  >;

/** Browser equivalents where they exist, and fakes for the rest. */
export async function createPreviewServices(
  controls: ControlValues,
): Promise<PreviewServices> {
  const clock = createFakeClock();
  return addWriteFaults({
    analyzer: createWorkerAnalyzer(),
    billing: createFakeBilling({ clock }),
    camera: createFakeCamera(browserImageCodec),
    clipboard: {
      setText: (text: string) => navigator.clipboard.writeText(text),
    },
    clock,
    cloudFiles: createFakeCloudFiles(),
    DatePicker: BrowserDatePicker,
    fileSystem: await createBrowserFileSystem(),
    haptics: createFakeHaptics(),
    imageCodec: browserImageCodec,
    initialWindowMetrics: null,
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: createBrowserKeyValueStorage(),
    localization: { getLanguageTags: () => [...navigator.languages] },
    network: createFakeNetwork(),
    photoPicker: browserPhotoPicker,
    // A browser does not tell whether a screen reader is running.
    screenReader: createFakeScreenReader(controls.screenReader === 'on'),
    sharing: browserSharing,
  });
}
