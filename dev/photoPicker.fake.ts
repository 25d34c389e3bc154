import type { PhotoPicker } from '../src/services/images';

export interface FakePhotoPicker extends PhotoPicker {
  /** Sets what the user picks; null cancels. */
  setPickedUri(uri: string | null): void;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  let pickedUri: string | null = null;
  return {
    pickPhoto: async () => pickedUri,
    setPickedUri(uri) {
      pickedUri = uri;
    },
  };
}
