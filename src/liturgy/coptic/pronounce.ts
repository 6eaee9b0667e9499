import { FRONT_VOWELS, JINKIM, type Letter, spelling, VOWELS } from '@/liturgy/coptic/script';
import { isInName, isNativeChi } from '@/liturgy/coptic/word-lists';

// prettier-ignore
const FIXED_SOUNDS: Readonly<Record<string, string>> = {
  ⲁ: 'a', ⲉ: 'e', ⲋ: 's', ⲍ: 'z', ⲏ: 'ee', ⲓ: 'i', ⲕ: 'k', ⲗ: 'l', ⲙ: 'm', ⲛ: 'n', ⲝ: 'ks',
  ⲟ: 'o', ⲡ: 'p', ⲣ: 'r', ⲥ: 's', ⲧ: 't', ⲫ: 'f', ⲯ: 'ps', ⲱ: 'o', ϣ: 'sh', ϥ: 'f', ϧ: 'kh',
  ⳉ: 'kh', ϩ: 'h', ϭ: 'ch', ϯ: 'ti',
};

const DIAERESIS = '\u0308';

/** Where a word would open with two consonants, apart from those that Greek runs together. */
const UNSUPPORTED_CONSONANT = new RegExp(
  `^(ϧⲉⲛ)?(?![ⲃⲅⲇⲑⲕⲡⲧⲫⲭ][ⲣⲗ]|ⲡⲛⲉⲩ|ⲥ[ⲕⲡⲧⲫⲭ])[^${VOWELS}ϯ][^${VOWELS}]`,
);

/** One word in the church (Greco-Bohairic) pronunciation, spelt for an English voice. */
export function pronounce(letters: Letter[]): string {
  const word = spelling(letters);
  const impliedJinkim = findImpliedJinkim(word);
  let latin = '';
  letters.forEach(({ char, marks }, index) => {
    const isVowel = VOWELS.includes(char);
    const isSyllable =
      marks.includes(JINKIM) ||
      index === impliedJinkim ||
      (char === 'ⲩ' && marks.includes(DIAERESIS));
    const sound = (isSyllable && !isVowel ? 'e' : '') + soundAt(word, index, isSyllable);
    latin += needsHyphen(latin, sound, isSyllable && isVowel) ? `-${sound}` : sound;
  });
  return latin;
}

/** Some editions print no jinkim, yet ⲛⲧⲉ is still said "ente". They also join ϧⲉⲛ to its noun. */
function findImpliedJinkim(word: string): number | null {
  const match = UNSUPPORTED_CONSONANT.exec(word);
  return match && (match[1]?.length ?? 0);
}

function soundAt(word: string, index: number, isSyllable: boolean): string {
  const char = word.charAt(index);
  const follows = (set: string): boolean => index > 0 && set.includes(word.charAt(index - 1));
  const precedes = (set: string): boolean =>
    index + 1 < word.length && set.includes(word.charAt(index + 1));

  switch (char) {
    case 'ⲃ':
      return precedes(VOWELS) && !follows('ⲃ') ? 'v' : 'b';
    case 'ⲅ':
      if (precedes('ⲅⲕⲝⲭ')) return 'n';
      return precedes(FRONT_VOWELS) ? 'g' : 'gh';
    case 'ⲇ':
      return isInName(word, index) ? 'd' : 'th';
    case 'ⲑ':
      return follows('ⲥϣⲧ') ? 't' : 'th';
    case 'ⲩ':
      if (isSyllable) return 'i';
      if (follows('ⲁⲉ')) return 'v';
      if (follows('ⲟ')) return 'u';
      return precedes('ⲓ') ? '' : 'i';
    case 'ⲭ':
      if (isNativeChi(word, index)) return 'k';
      return precedes(FRONT_VOWELS) ? 'sh' : 'kh';
    case 'ϫ':
      return precedes(FRONT_VOWELS) ? 'j' : 'g';
    default:
      return FIXED_SOUNDS[char] ?? '';
  }
}

/** Keeps a voice from reading two sounds as one: s-h, o-o, or a vowel with a jinkim and the one before. */
function needsHyphen(before: string, sound: string, isVowelSyllable: boolean): boolean {
  const last = before.slice(-1);
  if (/[aeiou]/.test(last)) return isVowelSyllable || sound.startsWith(last);
  return /[stpkg]/.test(last) && sound === 'h';
}
