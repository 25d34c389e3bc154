import { applyReading, createEmptyDraft } from '../../go/draft';
import type { Analyzer } from '../../services/analyzer';
import type { DecodedPhoto } from '../../services/images';
import { ServiceError } from '../../services/ServiceError';
import type { Region } from '../../types/board';
import type { Capture, CaptureOptions } from '../../types/position';

/** The shortest accepted side of a photo, in pixels. */
const MIN_PHOTO_SIDE = 48;
const DEFAULT_REGION: Region = { cols: 9, rows: 9, corner: 'tl' };

export function createManualCapture(options: CaptureOptions): Capture {
  const region = options.mode === 'corner' ? DEFAULT_REGION : null;
  return {
    ...options,
    photo: null,
    draft: createEmptyDraft(options.boardSize, region),
  };
}

/** Recognizes the board in a photo. Rejects with `imageTooSmall`. */
export async function recognizeCapture(
  analyzer: Analyzer,
  { uri, image }: DecodedPhoto,
  options: CaptureOptions,
): Promise<Capture> {
  const { width, height } = image;
  if (Math.min(width, height) < MIN_PHOTO_SIDE) {
    throw new ServiceError(
      'imageTooSmall',
      `both sides must be at least ${MIN_PHOTO_SIDE} pixels, received ${width}×${height}`,
    );
  }
  const photo = { uri, width, height };
  const result = await analyzer.runTask(
    options.mode === 'corner' ? 'recognizeDiagram' : 'recognizeBoard',
    image,
  );
  if (result.status === 'boardNotFound') {
    return { ...createManualCapture(options), photo };
  }
  const { grid, reading, region } = result;
  const draft = { ...createEmptyDraft(grid.columnCount, region), grid };
  return { ...options, photo, draft: applyReading(draft, reading) };
}
