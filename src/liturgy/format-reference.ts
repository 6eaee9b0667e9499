import { bookNames } from '@/liturgy/bible-books';
import { localDigits } from '@/liturgy/digits';
import { septuagintPsalm } from '@/liturgy/psalm-numbers';
import { parseReference } from '@/liturgy/reference';
import type { UiLang } from '@/types/language';
import type { VerseAddress, VerseRange } from '@/types/scripture';

type Punctuation = {
  afterChapter: string;
  through: string;
  nextVerse: string;
  nextChapter: string;
};

// Arabic needs no direction marks: it starts with a letter, ends with a digit, and whatever stands
// between two Arabic digits runs right to left. The spaces after the colon and the comma are part of
// that: without them, the numbers on both sides would fuse into one left-to-right number.
const PUNCTUATION: Record<UiLang, Punctuation> = {
  de: { afterChapter: ',', through: '–', nextVerse: '.', nextChapter: '; ' },
  en: { afterChapter: ':', through: '–', nextVerse: ', ', nextChapter: '; ' },
  ar: { afterChapter: ': ', through: '-', nextVerse: '، ', nextChapter: '؛ ' },
};

/** "Johannes 3,16–18". Psalms have the Septuagint number first: "Psalm 95 (96),1–2". */
export function formatReference(ref: string, lang: UiLang): string {
  const ranges = parseReference(ref);
  const parts = ranges.map((range, index) => formatRange(range, ranges[index - 1], lang));
  return localDigits(parts.join(''), lang);
}

/** Leaves out the book and the chapter where the range before has named them. */
function formatRange(range: VerseRange, previous: VerseRange | undefined, lang: UiLang): string {
  const marks = PUNCTUATION[lang];
  const { start, end } = chapterLabels(range, marks);
  const verses = formatVerses(range, start === end ? '' : end + marks.afterChapter, marks);
  const sameBook = previous?.to.book === range.from.book;
  if (sameBook && chapterLabels(previous, marks).end === start) return marks.nextVerse + verses;

  const separator = previous ? marks.nextChapter : '';
  const book = sameBook ? '' : `${bookNames(range.from.book)[lang]} `;
  return separator + book + start + marks.afterChapter + verses;
}

function formatVerses({ from, to }: VerseRange, lastChapter: string, marks: Punctuation): string {
  if (!lastChapter && from.verse === to.verse) return String(from.verse);
  return `${from.verse}${marks.through}${lastChapter}${to.verse}`;
}

function chapterLabels(
  { from, to }: VerseRange,
  marks: Punctuation,
): { start: string; end: string } {
  if (from.book !== 'Ps') return { start: String(from.chapter), end: String(to.chapter) };
  if (from.chapter !== to.chapter) {
    return { start: psalmLabel(from, from, marks), end: psalmLabel(to, to, marks) };
  }
  const label = psalmLabel(from, to, marks);
  return { start: label, end: label };
}

function psalmLabel(from: VerseAddress, to: VerseAddress, marks: Punctuation): string {
  const first = septuagintPsalm(from.chapter, from.verse);
  const last = septuagintPsalm(to.chapter, to.verse);
  const septuagint = first === last ? String(first) : `${first}${marks.through}${last}`;
  return septuagint === String(from.chapter) ? septuagint : `${septuagint} (${from.chapter})`;
}
