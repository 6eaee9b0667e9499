import type { Catalog } from '@/types/catalog';
import { BOOK_IDS } from '@/types/content';
import type { Hymn } from '@/types/listing';
import { BIBLE_IDS, type BibleId, type Reading } from '@/types/scripture';

import { readBibles } from './bibles/read-bibles';
import { checkStructure } from './books/check-structure';
import { compileBooks } from './books/compile-books';
import { Faults, type Finding } from './books/faults';
import { germanFlags } from './books/german-flags';
import type { SourceLedger } from './books/source-ledger';
import { readKatameros, readObservances } from './calendar-tables';
import { type CitedScripture, citedScripture } from './cited-scripture';
import { connect } from './connect';
import { contentPath } from './content-path';
import type { Draft, Drafts } from './draft';
import { dayReadingsDrafts } from './generated/day-readings';
import { formulaDrafts } from './generated/formulas';
import { hymnIndex, liturgicalHymnsDraft, songDrafts } from './generated/hymns';
import { katamerosDrafts } from './generated/katameros';
import { type Commemoration, commemorations, synaxariumDrafts } from './generated/synaxarium';
import { findHomes, type Home } from './homes';
import { readHymns } from './hymns/read-hymns';
import { prune } from './prune';
import { readCelebrantForms, readWords } from './read-wording';
import { readServices } from './services/read-services';
import type { Log } from './sources/log';
import type { Source } from './sources/source-list';
import { readSynaxarium } from './synaxarium/read-synaxarium';

const BIBLE_NAMES: Record<BibleId, string> = {
  luther: 'Luther 1912',
  menge: 'Menge',
  elberfelder: 'Elberfelder 1905',
};

export type Ingredients = {
  sources: Source[];
  /** The folder of each source that this edition has. */
  folders: Map<string, string>;
  /** An export of tasbe7na's hymns. */
  hymnsFile?: string;
  log: Log;
};

/** Everything that goes into one database, and what the build has to say about it. */
export type Edition = {
  catalog: Catalog;
  drafts: Drafts;
  homes: Map<string, Home>;
  scripture: CitedScripture;
  katameros: Map<string, Reading[]>;
  synaxarium: Commemoration[];
  hymns: Hymn[];
  ledger: SourceLedger;
  leftOut: string[];
  faults: Faults;
  flags: Finding[];
};

export function assemble({ sources, folders, hymnsFile, log }: Ingredients): Edition {
  log('Reading the books');
  const faults = new Faults();
  const calendar = { observances: readObservances(), katameros: readKatameros() };
  const books = compileBooks(contentPath('books'), readServices(folders), calendar, faults);
  const written = byId(books.drafts);

  log('Reading the Synaxarium and the hymns');
  const synaxarium = commemorations(readSynaxarium(folders));
  const drafts = byId([
    ...books.drafts,
    ...katamerosDrafts(calendar),
    ...dayReadingsDrafts(calendar.katameros, written),
    ...synaxariumDrafts(synaxarium),
    ...songDrafts(readHymns(folders, hymnsFile, log)),
    liturgicalHymnsDraft(written),
  ]);
  checkStructure(drafts, books.written, faults);

  log('Reading the Bibles');
  const bibles = readBibles(folders);
  const blocks = [...drafts.values()].flatMap((draft) => draft.blocks);
  const scripture = citedScripture(
    blocks.flatMap((block) => ('ref' in block && block.ref) || []),
    bibles,
  );
  const flags = germanFlags(books.drafts);
  const leftOut = prune(drafts, (ref) => Boolean(scripture.passages.get(ref)?.length));
  const homes = findHomes(drafts);
  connect(drafts, homes);
  for (const draft of formulaDrafts(blocks)) drafts.set(draft.id, draft);

  const catalog: Catalog = {
    books: BOOK_IDS.flatMap((id) => {
      const titles = drafts.get(id)?.titles;
      return titles ? { id, titles } : [];
    }),
    translations: BIBLE_IDS.filter((id) => bibles[id].size > 0).map((id) => ({ id, name: BIBLE_NAMES[id] })),
    observances: calendar.observances,
    words: readWords(books.parseCondition),
    celebrantForms: readCelebrantForms(),
    sources: sources.map(({ id, name, credit, licence, gives }) => ({
      ...{ id, name, credit, licence, gives },
      included: folders.has(id),
    })),
  };
  return {
    ...{ catalog, drafts, homes, scripture, synaxarium, leftOut, faults, flags },
    katameros: calendar.katameros,
    hymns: hymnIndex(drafts),
    ledger: books.ledger,
  };
}

function byId(drafts: Draft[]): Drafts {
  return new Map(drafts.map((draft) => [draft.id, draft]));
}
