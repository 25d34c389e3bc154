import type { ComponentType } from 'react';
import type { Metrics } from 'react-native-safe-area-context';
import type { Analyzer } from './analyzer';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { CloudFiles } from './cloudFiles';
import type {
  Clock,
  DatePickerProps,
  Haptics,
  KeepAwake,
  Localization,
  Network,
  ScreenReader,
} from './device';
import type { ImageCodec, PhotoPicker } from './images';
import type { FileSystem, KeyValueStorage } from './persistence';
import type { Clipboard, Sharing } from './sharing';

/** Every external dependency of the app; an entry point passes these to `<App>`. */
export interface AppServices {
  analyzer: Analyzer;
  billing: Billing;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  cloudFiles: CloudFiles;
  DatePicker: ComponentType<DatePickerProps>;
  fileSystem: FileSystem;
  haptics: Haptics;
  imageCodec: ImageCodec;
  initialWindowMetrics: Metrics | null;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  localization: Localization;
  network: Network;
  photoPicker: PhotoPicker;
  screenReader: ScreenReader;
  sharing: Sharing;
}
