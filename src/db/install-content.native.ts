import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import {
  CONTENT_BYTES,
  CONTENT_NAME,
  contentAssetId,
  type InstalledContent,
} from './content-asset';

/** Copies the database once. It takes its name only when whole, and then replaces older ones. */
export async function installContent(): Promise<InstalledContent> {
  const folder = new Directory(Paths.document, 'content');
  const installed = new File(folder, CONTENT_NAME);
  if (!installed.exists || installed.size !== CONTENT_BYTES) {
    if (folder.exists) folder.delete();
    folder.create();
    const asset = await Asset.fromModule(contentAssetId).downloadAsync();
    const copy = new File(folder, 'copying');
    await new File(asset.localUri ?? asset.uri).copy(copy);
    copy.rename(CONTENT_NAME);
  }
  return { name: CONTENT_NAME, folder: folder.uri };
}
