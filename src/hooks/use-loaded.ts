import { useEffect, useEffectEvent, useRef, useState } from 'react';

type Outcome<T> = { key: unknown; value?: T; error?: Error };

/**
 * Loads again whenever `key` changes, and keeps the previous value meanwhile. Loads run one at a
 * time and outdated ones are skipped, so fast typing builds up no queue. A failure is thrown to
 * the error screen.
 */
export function useLoaded<T>(
  key: unknown,
  load: () => Promise<T>,
): { value?: T; isCurrent: boolean } {
  const [outcome, setOutcome] = useState<Outcome<T>>();
  const running = useRef<Promise<void>>(undefined);
  const loadLatest = useEffectEvent(load);

  useEffect(() => {
    let isWanted = true;
    async function run(previous?: Promise<void>): Promise<void> {
      if (previous) await previous;
      if (!isWanted) return;
      const next = await loadLatest().then(
        (value) => ({ key, value }),
        (error: Error) => ({ key, error }),
      );
      if (isWanted) setOutcome(next);
    }
    running.current = run(running.current);
    return () => {
      isWanted = false;
    };
  }, [key]);

  if (outcome?.error) throw outcome.error;
  return { value: outcome?.value, isCurrent: outcome !== undefined && outcome.key === key };
}
