import { normalizeInput } from './normalizeInput';

const FRACTIONS: Record<string, string> = {
  '¼': '.25',
  '½': '.5',
  '¾': '.75',
  '1/4': '.25',
  '1/2': '.5',
  '3/4': '.75',
};
const FRACTION_PATTERN = /\s*([¼½¾]|\b(?:1\/[24]|3\/4))$/;
/** Players say "6目半" or "6집반" for 6.5, and "半目" or "반집" for 0.5. */
const HALF_POINT_PATTERN = /^[半반][目집]$|\s*[目집]\s*[半반]$|\b\s*[半반]$/;
const POINT_UNIT_PATTERN = /\s*(points?|pts?|moku|目|点|집)$/;
/** Includes the Arabic separator, and what CJK keyboards type for a period or comma. */
const DECIMAL_SEPARATOR_PATTERN = /\s*[.,。、·・\u066b]\s*/;
/** Two decimals at most, so that `1,000` is not read as 1. */
const DECIMAL_PATTERN = /^(\d{1,4}(\.\d{0,2})?|\.\d{1,2})$/;
/** Includes the long-vowel mark, which Japanese keyboards type for the minus key. */
const SIGN_PATTERN = /^(\+|[-‐‑–—−ー])\s*/;

/** Parses an unsigned number of points, such as `6.5`, `6,5` or `6½`; null if invalid. */
export function parsePoints(text: string): number | null {
  const decimal = normalizeInput(text)
    .replace(HALF_POINT_PATTERN, '.5')
    .replace(POINT_UNIT_PATTERN, '')
    .replace(FRACTION_PATTERN, (_, fraction: string) => FRACTIONS[fraction])
    .replace(DECIMAL_SEPARATOR_PATTERN, '.');
  return DECIMAL_PATTERN.test(decimal) ? Number(decimal) : null;
}

/** Parses points with an optional sign; null if invalid. */
export function parseKomi(text: string): number | null {
  const input = normalizeInput(text);
  const sign = SIGN_PATTERN.exec(input)?.[1] ?? '+';
  const points = parsePoints(input.replace(SIGN_PATTERN, ''));
  if (points === null || points === 0) {
    return points;
  }
  return sign === '+' ? points : -points;
}

/** Parses a whole number from 0 to 9999, where blank is 0; null if invalid. */
export function parseCount(text: string): number | null {
  const input = normalizeInput(text);
  return /^\d{0,4}$/.test(input) ? Number(input) : null;
}
