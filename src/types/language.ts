export const TEXT_LANGS = ['de', 'cop', 'ar'] as const;
export type TextLang = (typeof TEXT_LANGS)[number];

export const UI_LANGS = ['de', 'ar', 'en'] as const;
export type UiLang = (typeof UI_LANGS)[number];

/** Words that follow the interface language: titles, rubrics, names of feasts. */
export type Titles = Record<UiLang, string> & { cop?: string };

/** One row of text across the columns; null where a language lacks it. */
export type Cells = Record<TextLang | 'copTranslit', string | null>;
