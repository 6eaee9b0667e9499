import { dropPsalmTitles } from './psalm-titles';
import { readMidvash } from './read-midvash';
import { renumber } from './renumber';
import { ELBERFELDER_NUMBERING } from './tables/elberfelder';
import type { Verses } from './verses';

/** The printed edition's own verse numbers, such as `(013:5)`. */
const MARKER = /\(\d+:\d+\) ?/g;

/** Each sentence of a title starts in one of these ways. */
const PSALM_TITLE =
  /^((Dem Vorsänger|Eine? (Psalm|Lied|Gedicht|Gebet|Maskil|Stufenlied|Lob)|Von (David|Asaph|Salomo|den Söhnen|dem Knechte)|Für (Salomo|den Tag)|Schiggajon|Gebet eines|“Verdirb).*?[.?] |Und er sprach: )+/;

export function readElberfelder(folder: string): Verses {
  const source = readMidvash(folder, 'de/elb1905').map((verse) => ({
    ...verse,
    text: verse.text.replace(MARKER, ''),
  }));
  return dropPsalmTitles(renumber(source, ELBERFELDER_NUMBERING), (text) =>
    text.replace(PSALM_TITLE, ''),
  );
}
