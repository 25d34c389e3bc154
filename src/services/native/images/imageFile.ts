// `content` is a file with one character for each byte, which Hermes searches natively.

const JPEG_SIGNATURE = '\xFF\xD8';
const JPEG_START_OF_SCAN = '\xFF\xDA';
const JPEG_END_OF_IMAGE = '\xFF\xD9';
const JPEG_PADDING = '\xFF\xFF';
const JPEG_MARKER_LENGTH = 2;
const PNG_SIGNATURE = '\x89PNG';
const PNG_END_CHUNK = 'IEND';

export function isJpeg(content: string): boolean {
  return content.startsWith(JPEG_SIGNATURE);
}

/** Skips the metadata segments, whose thumbnail has an end marker of its own. */
function findJpegScanOffset(content: string): number {
  let offset = JPEG_MARKER_LENGTH;
  while (
    content[offset] === '\xFF' &&
    !content.startsWith(JPEG_START_OF_SCAN, offset) &&
    !content.startsWith(JPEG_PADDING, offset)
  ) {
    const segmentLength =
      (content.charCodeAt(offset + 2) << 8) | content.charCodeAt(offset + 3);
    offset += JPEG_MARKER_LENGTH + segmentLength;
  }
  return offset;
}

/**
 * Both platforms decode a truncated file without an error and fill the missing
 * rows with one color. The end marker need not be last: motion photos append a video.
 */
export function isTruncated(content: string): boolean {
  if (isJpeg(content)) {
    return !content.includes(JPEG_END_OF_IMAGE, findJpegScanOffset(content));
  }
  return content.startsWith(PNG_SIGNATURE) && !content.includes(PNG_END_CHUNK);
}
