import type { Numbering } from '../renumber';

export const CHRISTOS_NUMBERING: Numbering = {
  Acts: { '19:40': ['19:40', 22, '19:41'] },
  '2Cor': { '13:13': ['13:13', 4, '13:14'] },
  '3John': { '1:15': '1:14' },
};
