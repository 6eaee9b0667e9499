import { compose, type Composed } from '@/liturgy/compose/compose';
import type { TextRequest } from '@/liturgy/compose/composition';
import type { Shelf, Wants } from '@/liturgy/compose/shelf';
import type { Catalog } from '@/types/catalog';
import type { Verse } from '@/types/content';
import type { BibleId } from '@/types/scripture';

import { selectCatalog } from './catalog-queries';
import type { Database } from './database';
import { selectBlocks, selectPassages, selectReadings, selectSectionsAround } from './text-queries';

/** The open content database, with what has been read from it kept at hand. */
export class Library {
  private readonly shared: Omit<Shelf, 'passages'> = {
    sections: new Map(),
    blocks: new Map(),
    readings: new Map(),
  };
  private readonly passages = new Map<BibleId, Map<string, Verse[]>>();

  private constructor(
    readonly db: Database,
    readonly catalog: Catalog,
  ) {}

  static async open(db: Database): Promise<Library> {
    return new Library(db, await selectCatalog(db));
  }

  /** The text at once, if all that it needs is at hand. */
  peekText(request: TextRequest): Composed | null {
    const text = compose(request, this.shelfFor(request.bibleTranslationId), this.catalog);
    return isEmpty(text.wants) ? text : null;
  }

  /** An unknown section has no rows. */
  async loadText(request: TextRequest): Promise<Composed> {
    const bible = request.bibleTranslationId;
    for (;;) {
      const text = compose(request, this.shelfFor(bible), this.catalog);
      if (isEmpty(text.wants)) return text;
      await this.stock(text.wants, bible);
    }
  }

  private shelfFor(bible: BibleId): Shelf {
    const passages = this.passages.get(bible) ?? new Map<string, Verse[]>();
    this.passages.set(bible, passages);
    return { ...this.shared, passages };
  }

  private async stock(wants: Wants, bible: BibleId): Promise<void> {
    const { db } = this;
    const ask = <T>(ids: Set<string>, select: (ids: string[]) => Promise<T>): Promise<T> | [] =>
      ids.size > 0 ? select([...ids]) : [];
    const [sections, blocks, passages, readings] = await Promise.all([
      ask(wants.blocks, (ids) => selectSectionsAround(db, ids)),
      ask(wants.blocks, (ids) => selectBlocks(db, ids)),
      ask(wants.passages, (refs) => selectPassages(db, refs, bible)),
      ask(wants.readings, (keys) => selectReadings(db, keys)),
    ]);
    const shelf = this.shelfFor(bible);
    for (const section of sections) shelf.sections.set(section.id, section);
    for (const [id, list] of blocks) shelf.blocks.set(id, list);
    for (const [ref, verses] of passages) shelf.passages.set(ref, verses);
    for (const [key, list] of readings) shelf.readings.set(key, list);
  }
}

function isEmpty(wants: Wants): boolean {
  return Object.values(wants).every(({ size }) => size === 0);
}
