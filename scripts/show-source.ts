import { parseArgs } from 'node:util';

import { transliterate } from '@/liturgy/transliterate';

import { ContentError } from './content/content-error';
import { documentPattern, readServices } from './content/services/read-services';
import { locateSources } from './content/sources/locate-sources';
import { readSourceList } from './content/sources/source-list';
import { runCommand } from './run-command';

runCommand(async () => {
  const flag = { type: 'boolean' } as const;
  const { values, positionals } = parseArgs({
    options: { latin: flag, words: flag, list: flag },
    allowPositionals: true,
  });
  const wanted = readSourceList().filter(({ id }) =>
    positionals.some((pattern) => pattern.startsWith(`${id}:`)),
  );
  const documents = [...readServices(await locateSources(wanted, console.error))];
  const show = (text: string): string =>
    values.words ? text.replace(/\S+/g, numberWords()) : text;

  if (positionals.length === 0) throw new ContentError('Name a file, such as "7tunes:Praises/*".');
  for (const pattern of positionals) {
    const matches = documents.filter(([name]) => documentPattern(pattern).test(name));
    if (matches.length === 0) throw new ContentError(`No source file matches "${pattern}".`);
    for (const [name, rows] of matches) {
      console.log(`## ${name} (${rows.length} rows, ${rows.filter((r) => r.cop).length} Coptic)`);
      if (values.list) continue;
      rows.forEach(({ cop, ar, en, hint, replaced }, index) => {
        const coptic = show(values.latin ? transliterate(cop) : cop);
        const label = [`#${index + 1}`, hint, replaced && '(needs no skip)'];
        const lines = [label.filter(Boolean).join(' '), coptic, show(ar), en];
        console.log(lines.filter(Boolean).join('\n'));
      });
    }
  }
});

function numberWords(): (word: string) => string {
  let count = 0;
  return (word) => `${++count}·${word}`;
}
