import path from 'node:path';

import { isMap, isNode, isSeq, LineCounter, type Pair, parseDocument } from 'yaml';
import type { z } from 'zod';

import { listFiles, parseFile } from '../source-files';
import {
  conditionsSchema,
  schemaOfRow,
  sectionIdSchema,
  sectionSchema,
  unusedSchema,
  type WrittenRow,
} from './book-schema';
import type { Faults } from './faults';

export type Located<T> = { where: string; value: T };

export type WrittenSection = Omit<z.infer<typeof sectionSchema>, 'rows'> & {
  id: string;
  where: string;
  rows: Located<WrittenRow>[];
};

export type WrittenBooks = {
  sections: Map<string, WrittenSection>;
  conditions: Map<string, Located<string>>;
  /** Patterns of the source files that are left out on purpose. */
  unused: Located<string>[];
};

/** Reads every file below `folder`, remembering the line of each section and row. */
export function readBooks(folder: string, faults: Faults): WrittenBooks {
  const books: WrittenBooks = { sections: new Map(), conditions: new Map(), unused: [] };
  for (const name of listFiles(folder, '.yaml')) {
    const file = path.relative('.', path.join(folder, name));
    const lineCounter = new LineCounter();
    const document = parseFile(file, (text) =>
      parseDocument(text, { lineCounter, prettyErrors: false }),
    );
    const at = (offset = 0): string => `${file}:${lineCounter.linePos(offset).line}`;
    const whereIs = (node: unknown): string => at(isNode(node) ? node.range?.[0] : 0);

    const [syntaxError] = document.errors;
    if (syntaxError) faults.add(at(syntaxError.pos[0]), syntaxError.message);
    else if (isMap(document.contents)) {
      const values = faults.at(at(), () => document.toJS({ maxAliasCount: -1 })) ?? {};
      for (const pair of document.contents.items) {
        faults.at(whereIs(pair.key), () =>
          addEntry(books, { pair, value: values[String(pair.key)], whereIs, faults }),
        );
      }
    } else if (document.contents) faults.add(at(), 'must map section ids to sections');
  }
  return books;
}

type Entry = { pair: Pair; value: unknown; whereIs: (node: unknown) => string; faults: Faults };

function addEntry(books: WrittenBooks, { pair, value, whereIs, faults }: Entry): void {
  const [id, where] = [String(pair.key), whereIs(pair.key)];
  if (id === 'unused') {
    for (const pattern of Object.keys(unusedSchema.parse(value))) {
      books.unused.push({ where, value: pattern });
    }
  } else if (id === 'conditions') {
    for (const [name, condition] of Object.entries(conditionsSchema.parse(value))) {
      defineOnce(books.conditions, name, { where, value: condition });
    }
  } else {
    const section = sectionSchema.parse(value);
    const rowNodes = isMap(pair.value) ? pair.value.get('rows') : undefined;
    const rows = (section.rows ?? []).flatMap((row, index) => {
      const rowWhere = isSeq(rowNodes) ? whereIs(rowNodes.items[index]) : where;
      const parsed = faults.at(rowWhere, () => schemaOfRow(row).parse(row));
      return parsed ? [{ where: rowWhere, value: parsed }] : [];
    });
    defineOnce(books.sections, sectionIdSchema.parse(id), { ...section, id, where, rows });
  }
}

function defineOnce<T extends { where: string }>(map: Map<string, T>, name: string, entry: T): void {
  const earlier = map.get(name);
  if (earlier) throw new Error(`"${name}" is already defined at ${earlier.where}`);
  map.set(name, entry);
}
