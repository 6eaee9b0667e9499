import * as z from 'zod/mini';

import { isAtOrBelow } from '@/liturgy/row-id';
import type { HeadingRow } from '@/types/row';

import { createPersistedStore, type PersistedStore } from './persisted-store';
import { salvageEntries } from './salvage';

export type SectionState = { sectionId: string; expanded: boolean };

const stateSchema = z.object({ sectionId: z.string(), expanded: z.boolean() });

function createExpansionStore(key: string): PersistedStore<SectionState[]> {
  return createPersistedStore({
    key,
    initial: [],
    salvage: (data) => salvageEntries(data, stateSchema),
  });
}

/** The prayers that the user opened or collapsed, by the row id of their heading. */
export const sectionStateStore = createExpansionStore('sectionStates');

/** The open nodes of the tables of contents. */
export const contentsStateStore = createExpansionStore('contentsStates');

/** Only a departure from the default is kept, so the saint of the day still opens on his day. */
function setExpanded(
  store: PersistedStore<SectionState[]>,
  state: SectionState,
  byDefault: boolean,
): void {
  const others = store.get().filter(({ sectionId }) => sectionId !== state.sectionId);
  store.set(state.expanded === byDefault ? others : [...others, state]);
}

export function togglePrayer({ id, collapsed, startsOpen }: HeadingRow): void {
  setExpanded(sectionStateStore, { sectionId: id, expanded: collapsed }, startsOpen);
}

export function setContentsNodeOpen(nodeId: string, expanded: boolean): void {
  setExpanded(contentsStateStore, { sectionId: nodeId, expanded }, false);
}

/** Undoes whatever collapsing would hide this row. */
export function uncoverRow(rowId: string): void {
  const states = sectionStateStore.get();
  const kept = states.filter(
    ({ sectionId, expanded }) => expanded || !isAtOrBelow(rowId, sectionId),
  );
  if (kept.length < states.length) sectionStateStore.set(kept);
}
