import { useSyncExternalStore } from 'react';

import { settingsStore } from '@/stores/settings-store';
import type { Settings } from '@/types/settings';

/** One setting, so that a change to another renders nothing again. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useSyncExternalStore(settingsStore.subscribe, () => settingsStore.get()[name]);
}
