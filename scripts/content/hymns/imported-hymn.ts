export type Stanza = {
  kind: 'verse' | 'chorus';
  number: number | null;
  /** Its lines, joined by `\n`. */
  text: string;
};

/** The stanzas are in singing order, so a chorus recurs. */
export type Hymn = { title: string; credits: string | null; stanzas: Stanza[] };

export type ImportedHymn = Hymn & {
  /** ASCII, and the same in every build, because it depends on the hymn's words alone. */
  slug: string;
};
