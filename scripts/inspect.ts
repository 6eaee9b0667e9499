import { parseArgs } from 'node:util';

import { ContentError } from './content/content-error';
import { openLibrary } from './content/open-library';
import { INSPECTIONS } from './inspect/inspections';
import { runCommand } from './run-command';

const USAGE = `Usage: npm run -s inspect -- …
  day DATE [LAST]
  passage REFERENCE [--bible luther|menge|elberfelder]
  text SECTION [--date DATE]
  hymns [QUERY]`;

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { bible: { type: 'string' }, date: { type: 'string' } },
    allowPositionals: true,
  });
  const [command = '', ...words] = positionals;
  const inspection = INSPECTIONS.get(command);
  if (!inspection || (words.length === 0 && command !== 'hymns')) throw new ContentError(USAGE);
  const { library, close } = await openLibrary();
  process.once('exit', close);
  for await (const line of inspection(library, words, values)) console.log(JSON.stringify(line));
});
