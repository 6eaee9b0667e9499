import * as z from 'zod/mini';

import { ADDRESS_FORMS, type Celebrant, RANKS } from '@/types/celebrant';

import { createPersistedStore } from './persisted-store';
import { salvageEntries } from './salvage';

const celebrantSchema = z.object({
  id: z.string(),
  order: z.number(),
  rank: z.enum(RANKS),
  nameDe: z.string(),
  nameCop: z.string(),
  nameAr: z.string(),
  addressForm: z.enum(ADDRESS_FORMS),
  createdAt: z.string(),
});

/** The bishops present, in the order in which they are named. */
export const celebrantsStore = createPersistedStore<Celebrant[]>({
  key: 'celebrants',
  initial: [],
  salvage: (data) => {
    const { value, isWhole } = salvageEntries(data, celebrantSchema);
    return { value: value.sort((a, b) => a.order - b.order), isWhole };
  },
});
