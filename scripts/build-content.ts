import { parseArgs } from 'node:util';

import { formatFindings } from './content/books/faults';
import { buildContent, isUpToDate } from './content/build';
import { BUILT_FOLDER } from './content/content-path';
import { coverageReport } from './content/coverage';
import { gatherIngredients } from './content/gather-ingredients';
import { runCommand } from './run-command';

runCommand(async () => {
  const { values } = parseArgs({ options: { 'if-stale': { type: 'boolean' } } });
  const ingredients = await gatherIngredients(console.error);
  if (values['if-stale'] && isUpToDate(ingredients, BUILT_FOLDER)) return;

  const edition = buildContent(ingredients, BUILT_FOLDER);
  if (edition.flags.length > 0) console.log(`German to look at:\n${formatFindings(edition.flags)}`);
  console.log(`\n${coverageReport(edition)}`);
  const lacking = edition.catalog.sources.filter(({ included }) => !included);
  if (lacking.length > 0) console.log(`Built without: ${lacking.map((s) => s.name).join('; ')}.`);
  console.log(`Done in ${process.uptime().toFixed(1)} s.`);
});
