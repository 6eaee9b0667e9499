/** The width of an average letter, in ems. */
const LETTER_WIDTH = { latin: 0.52, coptic: 0.6 };
/** Below this a cell would look unlike its neighbours, and the word is broken instead. */
const SMALLEST = 0.8;

/** The font size at which a cell's longest word still fits its column. */
export function fitWords(
  text: string,
  script: keyof typeof LETTER_WIDTH,
  width: number,
  fontSize: number,
): number {
  const words = text.replace(/[\u0300-\u036f]/g, '').split(/[\s-]/);
  const longest = Math.max(...words.map(({ length }) => length));
  return Math.max(
    fontSize * SMALLEST,
    Math.min(fontSize, width / (longest * LETTER_WIDTH[script])),
  );
}
