export function drawReducedImage(
  bitmap: ImageBitmap,
  maxSize: number,
): OffscreenCanvasRenderingContext2D {
  const scale = Math.min(1, maxSize / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (context === null) {
    throw new Error(`no 2d context for a ${width}×${height} canvas`);
  }
  // Transparent screenshots of diagrams read as ink on white paper.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return context;
}
