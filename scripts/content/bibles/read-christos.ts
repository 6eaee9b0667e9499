import path from 'node:path';

import { tidySpaces } from '../sources/tidy-spaces';
import { NEW_TESTAMENT } from './canon';
import { readXmlTexts } from './read-xml';
import { renumber } from './renumber';
import { CHRISTOS_NUMBERING } from './tables/christos';
import type { SourceVerse, Verses } from './verses';

const BOOK_CODES = `MAT MAR LUK JOH ACT ROM 1CO 2CO GAL EPH PHI COL 1TH 2TH 1TI 2TI TIT PHM HEB JAM
  1PE 2PE 1JO 2JO 3JO JUD REV`.split(/\s+/);

/** Letters that were left in the keyboard layout of an older font. */
const UNCONVERTED: Record<string, string> = { ']-': 'ϯ', '6-': 'ⲋ\u0305', '/-': 'ⲏ\u0305' };

export function readChristos(folder: string): Verses {
  const source = readXmlTexts(path.join(folder, 'bibles/Coptic-NT.xml'), 'seg').map(
    ({ attributes, text }): SourceVerse => {
      const [, code = '', chapter, verse] = attributes.id?.split('.') ?? [];
      return {
        book: NEW_TESTAMENT[BOOK_CODES.indexOf(code)]!,
        chapter: Number(chapter),
        verse: Number(verse),
        text: cleanText(text),
      };
    },
  );
  return renumber(source, CHRISTOS_NUMBERING);
}

function cleanText(text: string): string {
  return tidySpaces(
    text
      .toLowerCase()
      .replace(/[\]6/]-/g, (letter) => UNCONVERTED[letter]!)
      // A dash stands for a jinkim or an overline alike. Omitted verses hold a bracket or digits.
      .replace(/[-\]\d]/g, ''),
  );
}
