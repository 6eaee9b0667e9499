import type { Corrections } from '../corrections';
import type { Numbering } from '../renumber';

/** Where this edition departs from the Hebrew numbers too, or divides a verse in its own way. */
export const LUTHER_NUMBERING: Numbering = {
  Deut: { '29:2-29': '29:2' },
  '1Kgs': { '18:34': ['18:33', 15, '18:34'] },
  '2Kgs': { '15:39': '15:38' },
  '1Chr': { '12:5-40': '12:5' },
  Neh: { '7:68-73': '7:68' },
  Ps: { '13:7': '13:6', '18:2': [null, 2, '18:1'] },
  Isa: { '64:1': ['64:1', 15, '64:2'] },
  Acts: { '19:40': ['19:40', 28, '19:41'] },
  '2Cor': { '13:12': ['13:12', 7, '13:13'], '13:13': '13:14' },
  '3John': { '1:15': '1:14' },
};

export const LUTHER_CORRECTIONS: Corrections = {
  'Ps.13.4': ['niederlage', 'niederliege'],
  'Ps.119.105': ['meine Fußes', 'meines Fußes'],
  'Hos.14.1': ['dem HERR,', 'dem HERRN,'],
  'Rev.2.10': ['getrost', 'getreu'],
};
