import { celebrantsStore } from './celebrants-store';
import { contentsStateStore, sectionStateStore } from './expansion-stores';
import { placeStore } from './place-store';
import { settingsStore } from './settings-store';

export async function loadUserData(): Promise<void> {
  const stores = [
    settingsStore,
    celebrantsStore,
    sectionStateStore,
    contentsStateStore,
    placeStore,
  ];
  await Promise.all(stores.map((store) => store.load()));
}
