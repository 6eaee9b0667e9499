import { useEffect, useEffectEvent } from 'react';

export type KeyActions = Partial<Record<string, () => void>>;

/** Where keys already mean something, such as typing or choosing. */
const OWN_KEYS = 'input, textarea, select, [role="dialog"]';

/** Acts on keys by their `KeyboardEvent.key`, wherever the focus is. */
export function useKeys(actions: KeyActions, isEnabled: boolean): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key];
    const isTaken = event.defaultPrevented || event.altKey || event.ctrlKey || event.metaKey;
    if (!action || isTaken || (event.target as Element).closest?.(OWN_KEYS)) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    if (!isEnabled) return;
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [isEnabled]);
}
