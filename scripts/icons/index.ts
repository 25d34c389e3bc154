// Renders the app icons and launch images of both native projects.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Sharp } from 'sharp';
import { runMain } from '../support/runMain';
import {
  COLOR_SCHEMES,
  renderAdaptiveForeground,
  renderAdaptiveMonochrome,
  renderLaunchBackground,
  renderLaunchLogo,
  renderOpaqueIcon,
  type ColorScheme,
} from './artwork';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_ADAPTIVE_ICON_SIZE = 108;
const IOS_CATALOG_DIRECTORY = 'ios/Kifulight/Images.xcassets';
const IOS_ICON_SIZE = 1024;
const IOS_SCALES = [2, 3];

interface CatalogImage {
  image: Sharp;
  filename: string;
  [attribute: string]: unknown;
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeAndroidImages(
  density: string,
  scale: number,
): Promise<void> {
  const adaptiveSize = ANDROID_ADAPTIVE_ICON_SIZE * scale;
  const foreground = renderAdaptiveForeground(adaptiveSize);
  const monochrome = await renderAdaptiveMonochrome(adaptiveSize);
  const lightLogo = await renderLaunchLogo('light', scale);
  const darkLogo = await renderLaunchLogo('dark', scale);
  const imagesByPath = {
    [`mipmap-${density}/ic_launcher_foreground.png`]: foreground,
    [`mipmap-${density}/ic_launcher_monochrome.png`]: monochrome,
    [`drawable-${density}/launch_logo.png`]: lightLogo,
    [`drawable-night-${density}/launch_logo.png`]: darkLogo,
  };
  for (const [resourcePath, image] of Object.entries(imagesByPath)) {
    await writePng(image, path.join(ANDROID_RESOURCE_DIRECTORY, resourcePath));
  }
}

async function writeImageSet(
  name: string,
  catalogImages: CatalogImage[],
): Promise<void> {
  const directory = path.join(IOS_CATALOG_DIRECTORY, name);
  const images = [];
  for (const { image, ...attributes } of catalogImages) {
    await writePng(image, path.join(directory, attributes.filename));
    images.push({ idiom: 'universal', ...attributes });
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await writeFile(
    path.join(directory, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

function getAppearanceAttributes(colorScheme: ColorScheme): object {
  return colorScheme === 'dark'
    ? { appearances: [{ appearance: 'luminosity', value: 'dark' }] }
    : {};
}

async function writeIosImages(): Promise<void> {
  await writeImageSet('AppIcon.appiconset', [
    {
      image: renderOpaqueIcon(IOS_ICON_SIZE),
      filename: 'icon.png',
      platform: 'ios',
      size: `${IOS_ICON_SIZE}x${IOS_ICON_SIZE}`,
    },
  ]);
  await writeImageSet(
    'LaunchBackground.imageset',
    COLOR_SCHEMES.map(colorScheme => ({
      image: renderLaunchBackground(colorScheme),
      filename: `${colorScheme}.png`,
      ...getAppearanceAttributes(colorScheme),
    })),
  );
  const logos: CatalogImage[] = [];
  for (const colorScheme of COLOR_SCHEMES) {
    for (const scale of IOS_SCALES) {
      logos.push({
        image: await renderLaunchLogo(colorScheme, scale),
        filename: `${colorScheme}@${scale}x.png`,
        scale: `${scale}x`,
        ...getAppearanceAttributes(colorScheme),
      });
    }
  }
  await writeImageSet('LaunchLogo.imageset', logos);
}

async function writeAllImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeAndroidImages(density, scale);
  }
  await writeIosImages();
}

runMain(writeAllImages);
