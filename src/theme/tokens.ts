export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { input: 8, button: 12, card: 16, sheet: 24, pill: 999 };

export const SCREEN_MARGIN = space.lg;
export const BUTTON_HEIGHT = 50;
export const MIN_TOUCH_SIZE = 44;
/** Single-column content stops growing at this width on tablets. */
export const MAX_CONTENT_WIDTH = 640;
export const CARD_SHADOW = '0 2px 10px rgba(0, 0, 0, 0.1)';
export const ANIMATION_DURATION_MS = 200;

export const fonts = {
  medium: 'Metropolis-Medium',
  semiBold: 'Metropolis-SemiBold',
  bold: 'Metropolis-Bold',
  extraBold: 'Metropolis-ExtraBold',
};

export const textStyles = {
  result: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 38 },
  display: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof textStyles;
