/** One line with single spaces. */
export function tidySpaces(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}
