import path from 'node:path';

import { listFiles } from '../source-files';
import { tidySpaces } from '../sources/tidy-spaces';
import { NUMBERED_BOOKS } from './canon';
import { fromHebrew } from './hebrew-numbering';
import { dropPsalmTitles } from './psalm-titles';
import { readXmlTexts } from './read-xml';
import { renumber } from './renumber';
import { LUTHER_CORRECTIONS, LUTHER_NUMBERING } from './tables/luther';
import type { SourceVerse, Verses } from './verses';

const ABOUT_THE_EDITION = '0.xml';
const PSALM_TITLE =
  /^(Eine? (Psalm|Dankpsalm|Lied|Lob|Gebet|gülden|Unterweisung)|Des Salomo|Davids)[^.]*\. /;

export function readLuther(folder: string): Verses {
  const verses = renumber(readLutherSource(folder), LUTHER_NUMBERING, fromHebrew);
  for (const [id, [wrong, right]] of Object.entries(LUTHER_CORRECTIONS)) {
    verses.set(id, verses.get(id)!.replace(wrong, right));
  }
  return dropPsalmTitles(verses, (text) => text.replace(PSALM_TITLE, ''));
}

export function readLutherSource(folder: string): SourceVerse[] {
  return listFiles(path.join(folder, 'text'), '.xml')
    .filter((name) => name !== ABOUT_THE_EDITION)
    .flatMap((name) => readXmlTexts(path.join(folder, 'text', name), 'VERS'))
    .map(({ attributes, text }): SourceVerse => ({
      book: NUMBERED_BOOKS[Number(attributes.bnumber) - 1]!,
      chapter: Number(attributes.cnumber),
      verse: Number(attributes.vnumber),
      text: tidySpaces(text).replace(/ (?=[,.;:!?])/g, ''),
    }));
}
