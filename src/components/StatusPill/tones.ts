/** The palette entries of each status tone. */
export const TONES = {
  success: { fill: 'successTint', content: 'successText' },
  warning: { fill: 'warningTint', content: 'warningText' },
  neutral: { fill: 'track', content: 'text' },
  result: { fill: 'navy', content: 'accent' },
} as const;

export type Tone = keyof typeof TONES;
