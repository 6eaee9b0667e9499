import path from 'node:path';

import { listFiles } from '../source-files';
import { tidySpaces } from '../sources/tidy-spaces';
import { NUMBERED_BOOKS } from './canon';
import { correct } from './corrections';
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
  const source = listFiles(path.join(folder, 'text'), '.xml')
    .filter((name) => name !== ABOUT_THE_EDITION)
    .flatMap((name) => readXmlTexts(path.join(folder, 'text', name), 'VERS'))
    .map(({ attributes, text }): SourceVerse => ({
      book: NUMBERED_BOOKS[Number(attributes.bnumber) - 1]!,
      chapter: Number(attributes.cnumber),
      verse: Number(attributes.vnumber),
      text: tidySpaces(text).replace(/ (?=[,.;:!?])/g, ''),
    }));
  const verses = correct(renumber(source, LUTHER_NUMBERING, fromHebrew), LUTHER_CORRECTIONS);
  return dropPsalmTitles(verses, (text) => text.replace(PSALM_TITLE, ''));
}
