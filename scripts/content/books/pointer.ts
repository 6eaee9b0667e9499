import type { WrittenSection } from './read-books';

/** Some words of one row of a source file. Rows and words count from 1. */
export type Span = { document: string; row: number; firstWord?: number; lastWord?: number };

type Sources = Pick<WrittenSection, 'source' | 'sources'>;

/** The alternatives of a pointer, each as the spans that are joined into one cell. */
export function parsePointer(pointer: string, section: Sources): Span[][] {
  return pointer.split('|').map((alternative) => {
    let document = section.source;
    return alternative.split(',').flatMap((part) => {
      const match = /^(?:(\w+):)?(\d+)(?:-(\d+)|@(\d+)(-(\d*))?)?$/.exec(part.trim());
      if (!match) throw new Error(`"${pointer}" is not a pointer, such as 3, 3-5 or b:3@1-12`);
      const [, alias, first, last = first, firstWord, dash, lastWord] = match;
      if (alias) document = section.sources[alias];
      const name = document;
      if (!name) throw new Error(`"${pointer}" points at a source that the section does not name`);
      if (Number(last) < Number(first)) throw new Error(`"${pointer}" runs backwards`);
      const words = firstWord && {
        firstWord: Number(firstWord),
        lastWord: dash ? Number(lastWord) || undefined : Number(firstWord),
      };
      return Array.from({ length: Number(last) - Number(first) + 1 }, (_, index) => ({
        document: name,
        row: Number(first) + index,
        ...words,
      }));
    });
  });
}
