const SEPARATOR = '>';

/** A row's id is its path of includes plus its block's key, so it survives a corrected text. */
export function childRowId(parentId: string, key: string): string {
  return parentId + SEPARATOR + key;
}

export function parentRowId(rowId: string): string | null {
  const end = rowId.lastIndexOf(SEPARATOR);
  return end < 0 ? null : rowId.slice(0, end);
}

export function isAtOrBelow(rowId: string | undefined, ancestorId: string): boolean {
  return rowId === ancestorId || (rowId?.startsWith(ancestorId + SEPARATOR) ?? false);
}

/** Hands out keys that are unique among siblings: `creed`, then `creed~2`. */
export function uniqueKeys(): (key: string) => string {
  const counts = new Map<string, number>();
  return (key) => {
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count === 1 ? key : `${key}~${count}`;
  };
}
