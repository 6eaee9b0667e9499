import type { NavigatorScreenParams } from '@react-navigation/native';

import type { IsoDate } from './calendar';
import type { BookId, Place } from './content';

export type TabParams = {
  /** Without a date, the current liturgical day. */
  Today: { date?: IsoDate } | undefined;
  Library: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Contents: { bookId: BookId };
  Reader: Place & { date?: IsoDate };
  DisplaySettings: undefined;
  NotFound: undefined;
};
