import type { Titles } from './language';

/** A Gregorian day as YYYY-MM-DD, free of any time zone. */
export type IsoDate = string;

export type CopticDate = { year: number; month: number; day: number };

export type Observance = {
  id: string;
  type: 'feast' | 'fast' | 'season';
  names: Required<Titles>;
  rule: string;
  rank: number;
};

export const TUNES = ['annual', 'kiahk', 'lenten', 'joyful', 'palm', 'paschal'] as const;
export type Tune = (typeof TUNES)[number];

export const NATURE_SEASONS = ['waters', 'plants', 'air'] as const;
export type NatureSeason = (typeof NATURE_SEASONS)[number];

/** The verb of "For You have … and saved us". */
export const SAVING_WORDS = ['born', 'baptised', 'crucified', 'risen', 'come'] as const;
export type SavingWord = (typeof SAVING_WORDS)[number];

export type LiturgicalDay = {
  date: IsoDate;
  /** 0 is Sunday. */
  weekday: number;
  coptic: CopticDate;
  /** Days from the Easter of the same Gregorian year. */
  easterOffset: number;
  /** The Katameros key, such as `fixed:01-02`, `sunday:04-1` or `easter:-7`. */
  key: string;
  /** The most important first. */
  observances: Observance[];
  tune: Tune;
  nature: NatureSeason;
  savingWord: SavingWord;
};
