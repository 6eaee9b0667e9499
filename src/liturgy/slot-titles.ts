import type { Titles } from '@/types/language';
import type { ReadingSlot } from '@/types/scripture';

export const SLOT_TITLES: Record<ReadingSlot, Titles> = {
  prophecy: { de: 'Prophetie', ar: 'النبوة', en: 'Prophecy' },
  pauline: { de: 'Paulusbrief', ar: 'البولس', en: 'Pauline epistle' },
  catholic: { de: 'Katholikon', ar: 'الكاثوليكون', en: 'Catholic epistle' },
  acts: { de: 'Praxis', ar: 'الإبركسيس', en: 'Praxis' },
  psalm: { de: 'Psalm', ar: 'المزمور', en: 'Psalm' },
  gospel: { de: 'Evangelium', ar: 'الإنجيل', en: 'Gospel' },
};
