import * as z from 'zod/mini';

import { isSupportedDate } from '@/liturgy/calendar/civil-date';

import { createPersistedStore } from './persisted-store';

const titles = z.object({ de: z.string(), ar: z.string(), en: z.string() });
const placeSchema = z.object({
  sectionId: z.string(),
  rowId: z.string(),
  date: z.string().check(z.refine(isSupportedDate)),
  /** Of the text and of the prayer, so that Home can name the place without opening it. */
  path: z.array(titles),
});

export type SavedPlace = z.infer<typeof placeSchema>;

/** The row that was on top in the Reader last. */
export const placeStore = createPersistedStore<SavedPlace | null>({
  key: 'place',
  initial: null,
  salvage: (data) => {
    const { data: value = null, success } = z.nullable(placeSchema).safeParse(data);
    return { value, isWhole: success };
  },
});
