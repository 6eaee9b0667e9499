const LEGACY_LETTERS = 'abgdezhqiklmn[oprctuvxyw]f=\\js;ABGDEZHQIKLMN{OPRCTUVXYW}F+|JS:';
const COPTIC_LETTERS = 'ⲁⲃⲅⲇⲉⲍⲏⲑⲓⲕⲗⲙⲛⲝⲟⲡⲣⲥⲧⲩⲫⲭⲯⲱϣϥϧϩϫϭϯ';
const OVERLINE = '\u0305';
const JINKIM = '\u0300';

const GLYPHS: Record<string, string> = {
  ...Object.fromEntries(
    [...LEGACY_LETTERS].map((glyph, index) => [
      glyph,
      (COPTIC_LETTERS + COPTIC_LETTERS.toUpperCase())[index],
    ]),
  ),
  '>': ':',
  _: `ⲟ${OVERLINE}ⲥ${OVERLINE}`,
  '/': OVERLINE,
  '?': OVERLINE,
  // A few rows were typed for another font.
  "'": 'ⲯ',
  '<': 'Ⲭ',
  '@': ':',
  '%': 'ⲙⲁⲣⲧⲩⲣⲟⲥ',
  // The key for ϩ is a backslash, which JSON reads as an escape before these letters.
  '\b': 'ϩⲃ',
  '\t': 'ϩⲧ',
  '\r': 'ϩⲣ',
};

/** Converts text typed for 7Tunes' ASCII font, where the jinkim precedes its letter. */
export function fromLegacyCoptic(text: string): string {
  return text
    .replace(/(?:=[a-z]){2,}/g, (run) => run.replace(/=(.)/g, '$1/'))
    .replace(/\[\*.*?\*\]|[^]/g, (glyph) => GLYPHS[glyph] ?? glyph)
    .replace(/[`~]+(\p{L})?/gu, (_, letter) => (letter ? letter + JINKIM : ''));
}
