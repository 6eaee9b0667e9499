import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/** Keeps the screen on. A browser drops the lock whenever the page is hidden, so it is renewed. */
export function useStayAwake(isWanted: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isWanted) return;
    // A refusal, as in battery-saving mode, must not interrupt the reading.
    const acquire = (): Promise<void> => activateKeepAwakeAsync(tag).catch(console.warn);
    let held = acquire();
    const wakeUp = AppState.addEventListener('change', (state) => {
      if (state === 'active') held = acquire();
    });
    return () => {
      wakeUp?.remove();
      held.then(() => deactivateKeepAwake(tag)).catch(console.warn);
    };
  }, [isWanted, tag]);
}
