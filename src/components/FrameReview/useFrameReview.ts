import { useEffect, useState } from 'react';
import { usePhotoFiles } from '../../hooks/usePhotoFiles';
import { useServices } from '../../store';
import type { RgbaImage } from '../../types/image';
import type { PhotoFile, PositionDraft } from '../../types/position';
import { WORKING_IMAGE_SIZE } from '../../vision/types';

export interface ReviewedFrame {
  draft: PositionDraft;
  photo: PhotoFile | null;
}

interface FrameReviewControl {
  /** Null while no review is open. */
  frame: ReviewedFrame | null;
  /** Without an image, or without room for its file, the review shows the board alone. */
  openReview(draft: PositionDraft, image: RgbaImage | null): Promise<void>;
  closeReview(): void;
}

/** Holds the camera frame under review, and removes its temporary file afterwards. */
export function useFrameReview(): FrameReviewControl {
  const { imageCodec } = useServices();
  const { discardTemporaryFile } = usePhotoFiles();
  const [frame, setFrame] = useState<ReviewedFrame | null>(null);

  const photoUri = frame?.photo?.uri;
  useEffect(() => {
    if (photoUri !== undefined) {
      return () => discardTemporaryFile(photoUri);
    }
  }, [discardTemporaryFile, photoUri]);

  async function encodePhoto(image: RgbaImage): Promise<PhotoFile | null> {
    try {
      const uri = await imageCodec.encodeJpeg(image, WORKING_IMAGE_SIZE);
      return { uri, width: image.width, height: image.height };
    } catch (error) {
      console.warn('Encoding the frame under review failed', error);
      return null;
    }
  }

  return {
    frame,
    async openReview(draft, image) {
      const photo = image && (await encodePhoto(image));
      const isGridManual = draft.isGridManual && photo !== null;
      setFrame({ draft: { ...draft, isGridManual }, photo });
    },
    closeReview: () => setFrame(null),
  };
}
