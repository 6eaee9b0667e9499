import { afterAll } from 'vitest';

import type { Library } from '@/db/library';
import type { TextRequest } from '@/liturgy/compose/composition';
import type { Row } from '@/types/row';

import { openLibrary } from '../open-library';

export const PLAIN_SUNDAY: Omit<TextRequest, 'sectionId'> = {
  date: '2027-10-17',
  celebrants: [],
  extraPatriarchs: false,
  bibleTranslationId: 'luther',
  expanded: {},
};

type BuiltLibrary = {
  library: Library;
  rowsOf(sectionId: string, request?: Partial<TextRequest>): Promise<Row[]>;
};

/** The built database, of whichever edition, closed after the file's tests. */
export async function builtLibrary(): Promise<BuiltLibrary> {
  const { library, close } = await openLibrary();
  afterAll(close);
  const rowsOf: BuiltLibrary['rowsOf'] = async (sectionId, request) => {
    const text = await library.loadText({ ...PLAIN_SUNDAY, sectionId, ...request });
    return text.rows;
  };
  return { library, rowsOf };
}
