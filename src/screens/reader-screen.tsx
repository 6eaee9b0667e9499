import { type RouteProp, useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { TextView } from '@/components/reader/text-view';
import { DeadEnd } from '@/components/shell/dead-end';
import { Toolbar } from '@/components/ui/toolbar';
import { useSelectedDate } from '@/hooks/use-day';
import { useStayAwake } from '@/hooks/use-stay-awake';
import { useText } from '@/hooks/use-text';
import { isSupportedDate } from '@/liturgy/calendar/civil-date';
import { placeStore } from '@/stores/place-store';
import type { IsoDate } from '@/types/calendar';
import type { Place } from '@/types/content';
import type { StackParams } from '@/types/routes';

const FIRST_SCREEN_ROWS = 24;

export function ReaderScreen({
  route: { params, path },
}: {
  route: RouteProp<StackParams, 'Reader'>;
}): ReactElement {
  // An open service keeps its day when the eve hour passes.
  const [openedOn] = useState(useSelectedDate());
  const date = params.date ?? openedOn;
  // Only an address has a path: reloading the page returns to the row that was on top.
  const [resumed] = useState(() => {
    const saved = placeStore.get();
    const isSameText = saved?.sectionId === params.sectionId && saved.date === date;
    return path && isSameText ? saved.rowId : undefined;
  });
  useStayAwake(useIsFocused());
  if (!isSupportedDate(date)) return <DeadEnd cause="badDate" />;
  return (
    <OpenText
      key={params.sectionId}
      sectionId={params.sectionId}
      rowId={resumed ?? params.rowId}
      date={date}
    />
  );
}

function OpenText({ sectionId, rowId, date }: Place & { date: IsoDate }): ReactElement {
  const [isShown, setShown] = useState(false);
  const text = useText({
    sectionId,
    date,
    reveal: rowId,
    limit: isShown || rowId ? undefined : FIRST_SCREEN_ROWS,
  });
  if (!text) return <Toolbar lead="back" />;
  if (!text.section) return <DeadEnd />;
  return (
    <TextView
      text={text}
      section={text.section}
      date={date}
      startRowId={rowId}
      onShown={() => setShown(true)}
    />
  );
}
