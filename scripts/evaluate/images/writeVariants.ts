import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Sharp } from 'sharp';
import {
  readImageManifest,
  type ImageEntry,
} from '../../support/imageManifest';
import { loadImage, openImage } from '../../support/loadImage';
import { runMain } from '../../support/runMain';

const USAGE =
  'usage: npx tsx scripts/evaluate/images/writeVariants.ts <manifest.json> <output directory>';
const DEFAULT_QUALITY = 92;

interface Variant {
  name: string;
  transformImage(image: Sharp, width: number): Sharp;
  isMirrored?: boolean;
  quality?: number;
}

const VARIANTS: Variant[] = [
  { name: 'rotated-90', transformImage: image => image.rotate(90) },
  {
    name: 'rotated-25',
    transformImage: image => image.rotate(25, { background: '#554433' }),
  },
  { name: 'mirrored', transformImage: image => image.flop(), isMirrored: true },
  {
    name: 'scaled-0.6',
    transformImage: (image, width) => image.resize(Math.round(0.6 * width)),
  },
  { name: 'exposure-0.5', transformImage: image => image.linear(0.5, 0) },
  { name: 'exposure-1.25', transformImage: image => image.linear(1.25, 0) },
  { name: 'jpeg-30', transformImage: image => image, quality: 30 },
];

/** Writes altered copies of the Full board entries, with a manifest whose tags name the alteration. */
async function main(): Promise<void> {
  const [manifestPath, outputDirectory] = process.argv.slice(2);
  if (outputDirectory === undefined) {
    throw new Error(USAGE);
  }
  await mkdir(outputDirectory, { recursive: true });
  const entries: ImageEntry[] = [];
  const sources = readImageManifest(manifestPath).filter(
    entry => entry.mode !== 'corner',
  );
  for (const { id: sourceId, file, mode, rows } of sources) {
    const image = await loadImage(file);
    for (const [index, variant] of VARIANTS.entries()) {
      const id = `${sourceId}.${index}`;
      await variant
        .transformImage(openImage(image).removeAlpha(), image.width)
        .jpeg({ quality: variant.quality ?? DEFAULT_QUALITY })
        .toFile(path.join(outputDirectory, `${id}.jpg`));
      entries.push({
        id,
        file: `${id}.jpg`,
        mode,
        rows: variant.isMirrored
          ? rows?.map(row => [...row].reverse().join(''))
          : rows,
        tags: [variant.name],
      });
    }
  }
  await writeFile(
    path.join(outputDirectory, 'manifest.json'),
    JSON.stringify(entries),
  );
}

runMain(main);
