import type { LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import type { ColumnLayout } from '@/constants/column-layout';
import { parentRowId } from '@/liturgy/row-id';
import { createStore, type Store } from '@/stores/create-store';
import { togglePrayer } from '@/stores/expansion-stores';
import { placeStore } from '@/stores/place-store';
import type { IsoDate } from '@/types/calendar';
import type { HeadingRow, Row } from '@/types/row';

import { useKeys } from './use-keys';
import { useSetting } from './use-setting';

type Reading = { rows: Row[]; date: IsoDate; layout: ColumnLayout; startRowId?: string };

type ReadingPlace = {
  listRef: RefObject<LegendListRef | null>;
  startIndex: number | undefined;
  /** The prayer at the top; null while the text's own title is. */
  prayerStore: Store<HeadingRow | null>;
  onTopRow(row: Row): void;
  jumpTo(heading: HeadingRow): void;
};

/** The place is the row on top. It is saved, and put back on top whenever the rows change shape. */
export function useReadingPlace({ rows, date, layout, startRowId }: Reading): ReadingPlace {
  const listRef = useRef<LegendListRef>(null);
  const topRow = useRef<Row>(undefined);
  /** A collapsed prayer that was jumped to, until its rows have arrived. */
  const opening = useRef<string>(undefined);
  const movesUnderWay = useRef(0);
  const [prayerStore] = useState(() => createStore<HeadingRow | null>(null));
  const [startIndex] = useState(() => nearestIndex(rows, startRowId ?? null));
  const isFocused = useIsFocused();

  function remember(row: Row): void {
    topRow.current = row;
    const [title] = rows;
    const prayer = row.kind === 'heading' ? row : rows.find(({ id }) => id === row.headingId);
    if (title?.kind !== 'heading' || prayer?.kind !== 'heading') return;
    prayerStore.set(row === title ? null : prayer);
    const path = [...new Set([title, prayer])].map(({ titles }) => titles);
    if (isFocused) placeStore.set({ sectionId: title.id, rowId: row.id, date, path });
  }

  function putOnTop(row: Row): void {
    remember(row);
    movesUnderWay.current++;
    // One point into the row, so that rounding cannot leave its predecessor on top.
    const move = listRef.current?.scrollToKey({ key: row.id, animated: false, viewOffset: -1 });
    void Promise.resolve(move).finally(() => movesUnderWay.current--);
  }

  const shape = JSON.stringify([
    layout,
    useSetting('copticInLatin'),
    useSetting('bibleTranslationId'),
  ]);
  const keepPlace = useEffectEvent(() => {
    if (topRow.current && topRow.current.id !== rows[0]?.id) putOnTop(topRow.current);
  });
  useLayoutEffect(() => keepPlace(), [shape]);

  const finishJump = useEffectEvent(() => {
    const heading = opening.current && rows.find(({ id }) => id === opening.current);
    if (!heading || heading.kind !== 'heading' || heading.collapsed) return;
    opening.current = undefined;
    putOnTop(heading);
  });
  useLayoutEffect(() => finishJump(), [rows]);

  function scrollBy(screens: number): void {
    const { scroll = 0, scrollLength = 0 } = listRef.current?.getState() ?? {};
    const offset = Math.max(0, scroll + screens * scrollLength);
    void listRef.current?.scrollToOffset({ offset, animated: false });
  }
  useKeys(
    {
      PageDown: () => scrollBy(0.85),
      PageUp: () => scrollBy(-0.85),
      ArrowDown: () => scrollBy(0.1),
      ArrowUp: () => scrollBy(-0.1),
    },
    isFocused,
  );

  // Coming back from a link makes this text the one to continue again.
  const rememberAgain = useEffectEvent(() => {
    if (topRow.current) remember(topRow.current);
  });
  useLayoutEffect(() => rememberAgain(), [isFocused]);

  return {
    listRef,
    startIndex,
    prayerStore,
    onTopRow: (row) => {
      if (movesUnderWay.current === 0) remember(row);
    },
    jumpTo: (heading) => {
      if (!heading.collapsed) return putOnTop(heading);
      opening.current = heading.id;
      togglePrayer(heading);
    },
  };
}

/** The row, or its prayer where an update has removed the row. */
function nearestIndex(rows: Row[], rowId: string | null): number | undefined {
  if (rowId === null) return undefined;
  const index = rows.findIndex(({ id }) => id === rowId);
  return index < 0 ? nearestIndex(rows, parentRowId(rowId)) : index;
}
