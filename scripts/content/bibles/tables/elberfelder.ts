import type { Numbering } from '../renumber';

/** Verses that this edition divides or orders in its own way. */
export const ELBERFELDER_NUMBERING: Numbering = {};
