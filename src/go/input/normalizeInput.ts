/** Full-width ASCII, half-width kana and their small variants. */
const WIDTH_VARIANT_PATTERN = /[\ufe50-\ufe6f\uff00-\uffef]+/g;
/** Direction marks and zero-width characters, which pasted text often carries. */
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
const DIGIT_PATTERN = /\p{Nd}/u;

/** Unicode encodes the digits of each script as consecutive code points from 0 to 9. */
function convertDigitToAscii(character: string): string {
  if (!DIGIT_PATTERN.test(character)) {
    return character;
  }
  const codePoint = character.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset++;
  }
  return String(offset % 10);
}

/**
 * Returns `text` in lower case, with ASCII digits and single inner spaces.
 * NFKC applies to width variants only, because it would turn `6½` into `61⁄2`.
 */
export function normalizeInput(text: string): string {
  return Array.from(text, convertDigitToAscii)
    .join('')
    .replace(WIDTH_VARIANT_PATTERN, variants => variants.normalize('NFKC'))
    .replace(FORMAT_CHARACTER_PATTERN, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
