import type { Point } from '../../types/board';

/** Property identifiers with their encoded values. */
export type SgfProperties = Record<string, string[]>;

const COORDINATE_LETTERS = 'abcdefghijklmnopqrs';
const REAL_DECIMAL_PLACES = 6;
const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/;

export function encodePoint({ x, y }: Point): string {
  return COORDINATE_LETTERS[x] + COORDINATE_LETTERS[y];
}

/** Rounds `value`, because SGF's Real has no exponent notation. */
export function encodeReal(value: number): string {
  return String(Number(value.toFixed(REAL_DECIMAL_PLACES)));
}

/** Encodes a Text value, which keeps its line breaks. Blank text has no value. */
export function encodeText(text: string): string[] {
  const value = text
    .split(LINE_BREAK_PATTERN)
    .map(line => line.replace(/\p{Cc}/gu, ' '))
    .join('\n')
    .trim()
    .replace(/[\\\]]/g, '\\$&');
  return value === '' ? [] : [value];
}

/** Encodes a SimpleText value, which is a single line. Blank text has no value. */
export function encodeSimpleText(text: string): string[] {
  return encodeText(text).map(value => value.replace(/\n/g, ' '));
}

/** Omits the properties that have no value. */
export function serializeNode(properties: SgfProperties): string {
  let text = ';';
  for (const [identifier, values] of Object.entries(properties)) {
    if (values.length > 0) {
      text += `${identifier}[${values.join('][')}]`;
    }
  }
  return text;
}
