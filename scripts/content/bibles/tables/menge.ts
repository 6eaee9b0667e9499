import type { Corrections } from '../corrections';
import type { Numbering } from '../renumber';

/** Where this edition departs from the Hebrew numbers too, or divides a verse in its own way. */
export const MENGE_NUMBERING: Numbering = {
  '1Kgs': { '18:34': ['18:33', 15, '18:34'] },
  Neh: { '7:68': ['7:68', 9, '7:69'] },
  Ps: { '13:6': ['13:5', 13, '13:6'] },
  Isa: { '63:19': ['63:19', 24, '64:1'] },
  Ezek: { '33:14': ['33:14', 24, '33:15'] },
  '2Cor': { '13:12': ['13:12', 6, '13:13'], '13:13': '13:14' },
  '3John': { '1:15': '1:14' },
  Rev: { '12:18': '13:1' },
};

export const MENGE_CORRECTIONS: Corrections = {};
