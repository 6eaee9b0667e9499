import { assemble } from './content/assemble';
import { type Finding, formatFindings } from './content/books/faults';
import { germanCoverage } from './content/coverage';
import { gatherIngredients } from './content/gather-ingredients';
import { runCommand } from './run-command';

runCommand(async () => {
  const paths = process.argv.slice(2);
  const { faults, flags, ledger } = assemble(await gatherIngredients(() => {}));

  function report(title: string, findings: Finding[]): number {
    const asked = findings.filter(
      ({ where }) => paths.length === 0 || paths.some((path) => where.startsWith(path)),
    );
    console.log(`${title}: ${asked.length}\n${formatFindings(asked)}`.trim());
    return asked.length;
  }

  const untranslated = germanCoverage(ledger).flatMap((group) => group.untranslated);
  process.exitCode = report('Faults', faults.list) > 0 ? 1 : 0;
  report('German flags', flags);
  report('Source files with rows that lack German', untranslated);
});
