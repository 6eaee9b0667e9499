import { TEXT_LANGS, type TextLang } from '@/types/language';

import { SCRIPT_METRICS } from './theme';

export const COLUMN_GAP = 10;
const MARGIN = 12;
/** For a column that is empty throughout a text. */
const STRIP_WIDTH = 16;
/** Lines longer than this are hard to follow. */
const WIDEST_COLUMN = 680;
/** A column of this many ems holds all but the longest Coptic words. */
const COMFORTABLE_EMS = 7.7;
const NARROWEST_EMS = 6.2;
const TEXT_SIZE = { least: 14, phone: 18, tablet: 20 };
const TABLET_WIDTH = 700;

export type Column = { lang: TextLang; width: number; isStrip: boolean };

export type ColumnLayout = {
  columns: Column[];
  /** A row's languages stand one below the other. */
  isStacked: boolean;
  fontSize: number;
  /** Of the text, between its margins. */
  width: number;
};

type Room = {
  width: number;
  /** The user's font scale times the system's. */
  scale: number;
  chosen: TextLang[];
  /** The languages that the text has anywhere. */
  present: TextLang[];
};

/** Sizes the text by the width of its columns, and stacks them once they would be too narrow. */
export function layoutColumns({ width: screenWidth, scale, chosen, present }: Room): ColumnLayout {
  const hasChosen = present.length === 0 || chosen.some((lang) => present.includes(lang));
  // A text in one language, such as an Arabic hymn, has no use for strips beside it.
  const langs =
    hasChosen && present.length !== 1
      ? chosen
      : TEXT_LANGS.filter((lang) => present.includes(lang));
  const filled = langs.filter((lang) => present.length === 0 || present.includes(lang));

  const spacing = (langs.length - 1) * COLUMN_GAP + (langs.length - filled.length) * STRIP_WIDTH;
  const width = Math.min(screenWidth - 2 * MARGIN, filled.length * WIDEST_COLUMN + spacing);
  const average = (width - spacing) / filled.length;
  const largest = screenWidth >= TABLET_WIDTH ? TEXT_SIZE.tablet : TEXT_SIZE.phone;
  const fontSize = scale * Math.max(TEXT_SIZE.least, Math.min(largest, average / COMFORTABLE_EMS));

  if (filled.length > 1 && average / fontSize < NARROWEST_EMS) {
    const columns = filled.map((lang) => ({ lang, width, isStrip: false }));
    return { columns, isStacked: true, fontSize, width };
  }
  const weight = filled.reduce((sum, lang) => sum + SCRIPT_METRICS[lang].width, 0);
  const columns = langs.map((lang) => {
    const isStrip = !filled.includes(lang);
    const share = ((width - spacing) * SCRIPT_METRICS[lang].width) / weight;
    return { lang, isStrip, width: isStrip ? STRIP_WIDTH : Math.floor(share) };
  });
  return { columns, isStacked: false, fontSize, width };
}
