import { readFileSync } from 'node:fs';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';

export const COLOR_SCHEMES = ['light', 'dark'] as const;
export type ColorScheme = (typeof COLOR_SCHEMES)[number];

const ICON_SVG = readFileSync('src/assets/icon.svg', 'utf8');
const ICON_BACKGROUND = '#1A1A2E';
const TRANSPARENT = '#00000000';
/** Android masks a 108 dp layer to any shape that contains its central 66 dp circle. */
const ADAPTIVE_ICON_SCALE = 0.58;
const POINTS_PER_INCH = 72;

/** Lengths are in points. LaunchScreen.storyboard repeats the width and height. */
const LOGO = { width: 200, height: 220, iconSize: 120, iconTop: 4 };
const LOGO_LINES = [
  {
    text: 'Kifulight',
    weight: 'ExtraBold',
    fontSize: 32,
    top: 148,
    colors: { light: '#1F1E1D', dark: '#FFFFFF' },
  },
  {
    text: 'Go board recorder',
    weight: 'Medium',
    fontSize: 16,
    top: 194,
    colors: { light: '#666666', dark: '#B0B0B0' },
  },
];
const BACKGROUND_STOPS = {
  light: ['#FFF176', '#FFF9C4', '#FFFFFF'],
  dark: ['#121212', '#121212', '#121212'],
};

function renderIcon(size: number, svg = ICON_SVG): Sharp {
  return sharp(Buffer.from(svg)).resize(size, size);
}

/** The App Store requires square corners and no alpha channel. */
export function renderOpaqueIcon(size: number): Sharp {
  return renderIcon(size).flatten({ background: ICON_BACKGROUND });
}

export function renderAdaptiveForeground(size: number): Sharp {
  const margin = Math.round((size * (1 - ADAPTIVE_ICON_SCALE)) / 2);
  const svgWithoutBackground = ICON_SVG.replace(/<rect[^>]*>/, '');
  return renderIcon(size - 2 * margin, svgWithoutBackground).extend({
    top: margin,
    bottom: margin,
    left: margin,
    right: margin,
    background: TRANSPARENT,
  });
}

/** Android tints the alpha channel; the red channel keeps the gap between the stones. */
export async function renderAdaptiveMonochrome(size: number): Promise<Sharp> {
  const foreground = await renderAdaptiveForeground(size).png().toBuffer();
  const opaque = await sharp(foreground).flatten().png().toBuffer();
  const alpha = await sharp(opaque)
    .extractChannel('red')
    .linear(1.2, -32)
    .png()
    .toBuffer();
  return sharp({
    create: { width: size, height: size, channels: 3, background: '#FFFFFF' },
  }).joinChannel(alpha);
}

export function renderLaunchBackground(colorScheme: ColorScheme): Sharp {
  const [top, middle, bottom] = BACKGROUND_STOPS[colorScheme];
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="4" height="512">
      <linearGradient id="background" x2="0" y2="1">
        <stop stop-color="${top}"/>
        <stop offset="0.3" stop-color="${middle}"/>
        <stop offset="1" stop-color="${bottom}"/>
      </linearGradient>
      <rect width="4" height="512" fill="url(#background)"/>
    </svg>`),
  );
}

/** Launch screens cannot load the app's fonts, so the text is part of the image. */
export async function renderLaunchLogo(
  colorScheme: ColorScheme,
  scale: number,
): Promise<Sharp> {
  const width = LOGO.width * scale;
  const centerLayer = async (
    layer: Sharp,
    top: number,
  ): Promise<OverlayOptions> => {
    const { data, info } = await layer
      .png()
      .toBuffer({ resolveWithObject: true });
    const left = Math.round((width - info.width) / 2);
    return { input: data, left, top: top * scale };
  };

  const layers = [
    await centerLayer(renderIcon(LOGO.iconSize * scale), LOGO.iconTop),
  ];
  for (const { text, weight, fontSize, top, colors } of LOGO_LINES) {
    const line = sharp({
      text: {
        text: `<span foreground="${colors[colorScheme]}">${text}</span>`,
        font: `Metropolis ${weight} ${fontSize}`,
        fontfile: `src/assets/fonts/Metropolis-${weight}.otf`,
        dpi: POINTS_PER_INCH * scale,
        rgba: true,
      },
    });
    layers.push(await centerLayer(line, top));
  }
  const height = LOGO.height * scale;
  return sharp({
    create: { width, height, channels: 4, background: TRANSPARENT },
  }).composite(layers);
}
