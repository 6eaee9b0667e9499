import { useMemo, useState } from 'react';

import type { Composed } from '@/liturgy/compose/compose';
import type { TextRequest } from '@/liturgy/compose/composition';
import { celebrantsStore } from '@/stores/celebrants-store';
import { sectionStateStore } from '@/stores/expansion-stores';

import { useBible, useLibrary } from './use-library';
import { useLoaded } from './use-loaded';
import { useSetting } from './use-setting';
import { useStore } from './use-store';

type Wanted = Pick<TextRequest, 'sectionId' | 'date' | 'reveal' | 'limit'>;

/** The rows of a text for the user's celebrants and settings. The old rows stay while new ones load. */
export function useText({ sectionId, date, reveal, limit }: Wanted): Composed | undefined {
  const library = useLibrary();
  const celebrants = useStore(celebrantsStore);
  const states = useStore(sectionStateStore);
  const extraPatriarchs = useSetting('extraPatriarchs');
  const bibleTranslationId = useBible();

  const { request, atHand } = useMemo(() => {
    const expanded = Object.fromEntries(states.map((state) => [state.sectionId, state.expanded]));
    const request = {
      sectionId,
      date,
      reveal,
      limit,
      celebrants,
      extraPatriarchs,
      bibleTranslationId,
      expanded,
    };
    return { request, atHand: library.peekText(request) };
  }, [
    library,
    sectionId,
    date,
    reveal,
    limit,
    celebrants,
    extraPatriarchs,
    bibleTranslationId,
    states,
  ]);
  const loaded = useLoaded(atHand ? null : request, async () =>
    atHand ? null : library.loadText(request),
  );

  const current = atHand ?? (loaded.isCurrent ? loaded.value : null);
  const [latest, setLatest] = useState<Composed | null | undefined>(current);
  if (current && current !== latest) setLatest(current);
  return current ?? latest ?? undefined;
}
