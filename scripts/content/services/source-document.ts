export type SourceRow = {
  cop: string;
  ar: string;
  /** A modern translation: an aid to understanding that never ships. */
  en: string;
  /** What the source says about the row, such as its speaker. */
  hint: string;
  /** The source itself marks the row as a rubric or as one of its variants for bishops. */
  replaced: boolean;
};

/** The rows of each file of one source, by the path that content files use. */
export type SourceDocuments = Map<string, SourceRow[]>;

type RawRow = Partial<Record<'cop' | 'ar' | 'en', string | null>> & {
  hints?: (string | false | undefined)[];
  replaced?: boolean;
};

/** Cleans the rows and drops those with nothing to pray, which are therefore not numbered. */
export function sourceRows(rows: RawRow[]): SourceRow[] {
  return rows
    .map((row) => ({
      cop: cleanCell(row.cop).replaceAll('\u0304', '\u0305'),
      ar: cleanCell(row.ar),
      en: cleanCell(row.en),
      hint: (row.hints ?? []).filter(Boolean).join(' '),
      replaced: row.replaced ?? false,
    }))
    .filter((row) => row.cop || row.ar);
}

function cleanCell(text: string | null | undefined): string {
  return (text ?? '')
    .replace(/[\u200b-\u200f\u202a-\u202e\ufeff\u0640†]/g, '')
    .replace(/\(\s*(?:\.{2,}|…)\s*\)/g, 'N.')
    .replace(/([\u0300\u0305])\1+/g, '$1')
    .replace(/\s+/g, ' ')
    .replace(/([،.؟!]),/g, '$1')
    .replace(/ ([:،.])(?= |$)/g, '$1')
    .replace(/([:،])(?=\p{L})/gu, '$1 ')
    .trim();
}
