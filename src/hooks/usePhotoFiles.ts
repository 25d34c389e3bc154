import { useMemo } from 'react';
import { useServices } from '../store';
import type { RgbaImage } from '../types/image';

interface PhotoFiles {
  /** Never fails: files that remain are removed at the next start-up. */
  discardTemporaryFile(uri: string): void;
  /** Decodes the pixels of the photo at `uri` and leaves no file behind. */
  loadImage(uri: string): Promise<RgbaImage>;
}

export function usePhotoFiles(): PhotoFiles {
  const { fileSystem, imageCodec } = useServices();
  return useMemo(() => {
    function discardTemporaryFile(uri: string): void {
      fileSystem
        .removeTemporaryFile(uri)
        .catch(error => console.warn(`Removing ${uri} failed`, error));
    }
    return {
      discardTemporaryFile,
      async loadImage(uri) {
        const decodedPhoto = await imageCodec.decodePhoto(uri);
        discardTemporaryFile(decodedPhoto.uri);
        return decodedPhoto.image;
      },
    };
  }, [fileSystem, imageCodec]);
}
