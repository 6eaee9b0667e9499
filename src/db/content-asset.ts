import edition from '@assets/content/edition.json';

export { default as contentAssetId } from '@assets/content/content.db';

/** An update with other texts has another name, and so is never mistaken for the installed one. */
export const CONTENT_NAME = `content-${edition.version}.db`;
export const CONTENT_BYTES: number = edition.bytes;

export type InstalledContent = { name: string; folder?: string };
