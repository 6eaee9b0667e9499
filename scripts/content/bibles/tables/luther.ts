import type { Numbering } from '../renumber';

/** Where this edition departs from the Hebrew numbers too, or divides a verse in its own way. */
export const LUTHER_NUMBERING: Numbering = {
  Deut: { '29:2-29': '29:2' },
  '1Sam': { '17:38': ['17:37', 12, '17:38'] },
  '1Kgs': { '18:34': ['18:33', 16, '18:34'] },
  '2Kgs': { '15:39': '15:38' },
  '1Chr': { '12:5-40': '12:5' },
  Neh: { '7:68-73': '7:68' },
  Ps: { '13:7': '13:6', '18:2': [null, 2, '18:1'] },
  Isa: { '64:1': ['64:1', 15, '64:2'] },
  Hos: { '10:14': ['10:13', 14, '10:14'] },
  Matt: { '27:5': ['27:4', 11, '27:5'], '27:52': ['27:51', 8, '27:52'] },
  Luke: { '6:18': ['6:17', 15, '6:18'] },
  John: { '12:37': ['12:36', 11, '12:37'] },
  Acts: {
    '2:47': ['2:46', 11, '2:47'],
    '3:20': ['3:19', 13, '3:20'],
    '13:38': ['13:38', 17, '13:39'],
    '19:40': ['19:40', 28, '19:41'],
  },
  Rom: { '9:12': ['9:11', 10, '9:12'], '12:7': ['12:6', 9, '12:7'] },
  '1Cor': { '14:34': ['14:33', 6, '14:34'] },
  '2Cor': { '13:12': ['13:12', 7, '13:13'], '13:13': '13:14' },
  Eph: { '2:14': ['2:14', 19, '2:15'] },
  '1Pet': { '4:8': ['4:7', 8, '4:8'] },
  '1John': { '2:14': ['2:13', 10, '2:14'], '5:7': ['5:7', 6, '5:8'] },
};

/** Typing errors by English verse id. */
export const LUTHER_CORRECTIONS: Record<string, [wrong: string, right: string]> = {
  'Ps.13.4': ['niederlage', 'niederliege'],
  'Ps.119.105': ['meine Fußes', 'meines Fußes'],
  'Hos.14.1': ['dem HERR,', 'dem HERRN,'],
  'Rev.2.10': ['getrost', 'getreu'],
};
