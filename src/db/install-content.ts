import { importDatabaseFromAssetAsync } from 'expo-sqlite';

import { CONTENT_NAME, contentAssetId, type InstalledContent } from './content-asset';

const INSTALLED_KEY = 'installedContent';
/** The browser has only a few slots for databases, so every version takes the same one. */
const name = 'content.db';

/** Imports the database once. It counts as installed only when the import has finished. */
export async function installContent(): Promise<InstalledContent> {
  if (localStorage.getItem(INSTALLED_KEY) !== CONTENT_NAME) {
    localStorage.removeItem(INSTALLED_KEY);
    await importDatabaseFromAssetAsync(name, { assetId: contentAssetId, forceOverwrite: true });
    localStorage.setItem(INSTALLED_KEY, CONTENT_NAME);
  }
  return { name };
}
