import { dropPsalmTitles } from './psalm-titles';
import { readMidvash } from './read-midvash';
import { renumber, type Numbering } from './renumber';
import type { Verses } from './verses';

const NUMBERING: Numbering = {
  '1Tim': { '6:22': '6:21' },
};

/** The note after an epistle's last verse that says where it was written. */
const SUBSCRIPTION = /(?<=\.) -[^-]+-$/;

/** No mark ends a title here, so it is told by its words: kinds of song, authors and tunes. */
const TITLE_WORDS =
  'لإمام المغنين|على «[^»]+»|مزمور|تسبيحة|ترنيمة|المصاعد|قصيدة|مذهبة|صلاة|شهادة|لداود|لآساف|لسليمان|لبني قورح|ليدوثون|للتذكير';
const PSALM_TITLE = new RegExp(`^((${TITLE_WORDS})\\.? )+`);

/** Titles that say more than that, with their length in words. */
const LONG_TITLES: Record<number, number> = {
  3: 8,
  7: 8,
  18: 25,
  30: 5,
  34: 8,
  36: 5,
  45: 9,
  51: 14,
  52: 17,
  54: 16,
  56: 14,
  57: 14,
  59: 13,
  60: 25,
  63: 7,
  88: 12,
  89: 3,
  90: 4,
  92: 4,
  100: 2,
  102: 8,
  142: 7,
};

export function readVanDyck(folder: string): Verses {
  const source = readMidvash(folder, 'ar/svd').map((verse) => ({
    ...verse,
    text: verse.text.replace(SUBSCRIPTION, ''),
  }));
  return dropPsalmTitles(renumber(source, NUMBERING), (text, psalm) =>
    text
      .split(' ')
      .slice(LONG_TITLES[psalm] ?? countTitleWords(text))
      .join(' '),
  );
}

function countTitleWords(text: string): number {
  const unvowelled = text.replace(/\p{Mn}/gu, '').replaceAll('ٱ', 'ا');
  return (PSALM_TITLE.exec(unvowelled)?.[0] ?? '').split(' ').length - 1;
}
