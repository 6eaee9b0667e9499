/** The alphabet, in the order of the hymn index. */
export const ARABIC_LETTERS: readonly string[] = Array.from('ابتثجحخدذرزسشصضطظعغفقكلمنهوي');

/** Forms that writers use for one another, and the Persian letters of borrowed words. */
// prettier-ignore
const VARIANTS: Readonly<Record<string, string>> = {
  'ٱ': 'ا', 'ة': 'ه', 'ى': 'ي', 'ی': 'ي', 'ک': 'ك', 'گ': 'ك', 'پ': 'ب', 'چ': 'ج', 'ژ': 'ز',
  'ڤ': 'ف', 'ھ': 'ه', 'ہ': 'ه',
};

/** Only the plain letters of a text. Decomposing takes the hamza or madda off its seat. */
export function plainArabicLetters(text: string): string[] {
  return Array.from(text.normalize('NFKD'), (char) => VARIANTS[char] ?? char).filter((char) =>
    ARABIC_LETTERS.includes(char),
  );
}

/**
 * The letter under which a title is listed, the first of the index if it has no Arabic letter.
 * The article counts, since الله and الذي begin with it.
 */
export function arabicIndexLetter(title: string): string {
  return plainArabicLetters(title)[0] ?? 'ا';
}
