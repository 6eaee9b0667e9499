import path from 'node:path';

import { openCopy } from '../open-database';
import { namingFile } from '../source-files';
import { type SourceDocuments, sourceRows } from './source-document';

/** One row for each paragraph. */
export function readArabicAgpeya(folder: string): SourceDocuments {
  const file = path.join(folder, 'app/src/main/assets/agpeya');
  const prayers = namingFile(file, () => {
    const { sqlite, close } = openCopy(file);
    try {
      return sqlite.all('SELECT prayer_key, content FROM prayers');
    } finally {
      close();
    }
  });
  return new Map(
    prayers.map(({ prayer_key: key, content }) => {
      const paragraphs = String(content).split('\\n');
      return [String(key), sourceRows(paragraphs.map((ar) => ({ ar })))];
    }),
  );
}
