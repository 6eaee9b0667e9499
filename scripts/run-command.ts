import { ContentError } from './content/content-error';

/** Runs a command-line entry point. Faults in its input end it with their message alone. */
export function runCommand(main: () => Promise<void>): void {
  // A reader such as `head` may close the pipe early.
  process.stdout.on('error', () => process.exit(0));
  main().catch((error: unknown) => {
    const isInputFault =
      error instanceof ContentError ||
      error instanceof RangeError ||
      String((error as NodeJS.ErrnoException).code).startsWith('ERR_PARSE_ARGS');
    console.error(isInputFault ? (error as Error).message : error);
    process.exitCode = 1;
  });
}
