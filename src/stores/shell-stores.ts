import type { IsoDate } from '@/types/calendar';

import { createStore } from './create-store';

/** The day that the user picked, or null to follow the clock. It does not outlast the app. */
export const pickedDayStore = createStore<IsoDate | null>(null);

export const sideMenuStore = createStore(false);

/** Where in the window the heading ends that was last opened or collapsed. */
export const foldStore = createStore({ bottom: 0 });
