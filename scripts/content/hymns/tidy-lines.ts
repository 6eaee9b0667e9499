import { tidySpaces } from '../sources/tidy-spaces';

/** Tidy lines joined by `\n`, without empty ones or invisible marks and control codes. */
export function tidyLines(text: string): string {
  return text
    .normalize()
    .replace(/\p{Cf}|(?!\s)\p{Cc}/gu, '')
    .split(/[\r\n]/)
    .map(tidySpaces)
    .filter(Boolean)
    .join('\n');
}
