import { importDatabaseFromAssetAsync } from 'expo-sqlite';

import { CONTENT_NAME, contentAssetId, type InstalledContent } from './content-asset';

export async function installContent(): Promise<InstalledContent> {
  await importDatabaseFromAssetAsync(CONTENT_NAME, { assetId: contentAssetId });
  return { name: CONTENT_NAME };
}
