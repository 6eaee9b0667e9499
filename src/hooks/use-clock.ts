import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { startOfHour } from 'date-fns/startOfHour';

/** Often enough to follow a change of the clock or the time zone as well. */
const CHECK_EVERY_MS = 15_000;

/** The start of the current hour. Timers sleep in the background, so waking up checks too. */
export function useCurrentHour(): Date {
  return new Date(useSyncExternalStore(subscribe, () => startOfHour(new Date()).getTime()));
}

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const wakeUp = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    wakeUp?.remove();
  };
}
