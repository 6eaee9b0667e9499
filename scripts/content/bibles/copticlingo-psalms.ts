import type { CopticRow } from './copticlingo-rows';
import type { SourceVerse } from './verses';

/** Sections that are not one lower than the Hebrew psalm, as 10 to 145 otherwise are. */
const HEBREW_PSALMS: Record<string, number> = { '115a': 116, '115b': 116, 146: 147 };

/** Section 147 is the second half of its psalm, but its markers count from 1. */
const VERSES_BEFORE: Record<string, number> = { 147: 11 };

/** Rows that start the verse of their own number, but lack the marker. */
const UNMARKED_ROWS = new Set(['Psalm 113:9', 'Psalm 113:10', 'Psalm 113:11', 'Psalm 134:16']);

/**
 * The rows drift from the verses, which the English marks with `(n)`. Each row joins the verse in
 * which it starts; where the next verse starts within it, the numbering table cuts it.
 */
export function psalmVerses(rows: CopticRow[]): SourceVerse[] {
  const verses: SourceVerse[] = [];
  let lastMarker = 0;
  for (const { section, label, text, english } of rows) {
    const ownNumber = label.split(':')[1];
    if (!ownNumber) continue; // A title.
    const marked = UNMARKED_ROWS.has(label) ? `(${ownNumber})` : english;
    const markers = [...marked.matchAll(/\((\d+)\)/g)];
    const starting = markers[0]?.index === 0 ? Number(markers[0][1]) : lastMarker;
    lastMarker = Number(markers.at(-1)?.[1] ?? lastMarker);
    if (!text) continue;

    const chapter = hebrewPsalm(section);
    const verse = starting + (VERSES_BEFORE[section] ?? 0);
    const previous = verses.at(-1);
    if (previous?.chapter === chapter && previous.verse === verse) previous.text += ` ${text}`;
    else verses.push({ book: 'Ps', chapter, verse, text });
  }
  return verses;
}

function hebrewPsalm(section: string): number {
  const number = Number(section);
  return HEBREW_PSALMS[section] ?? (number >= 10 && number <= 145 ? number + 1 : number);
}
