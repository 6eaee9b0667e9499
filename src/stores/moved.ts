/** The list with one entry at another position. */
export function moved<T>(list: T[], from: number, to: number): T[] {
  const others = list.filter((_, index) => index !== from);
  const position = Math.max(0, to);
  return [...others.slice(0, position), ...list.slice(from, from + 1), ...others.slice(position)];
}
