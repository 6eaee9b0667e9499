import path from 'node:path';

import { PROJECT_ROOT } from './sources/project-root';

export function contentPath(name: string): string {
  return path.join(PROJECT_ROOT, 'content', name);
}

/** Where the build puts the database that the app ships. */
export const BUILT_FOLDER = path.join(PROJECT_ROOT, 'assets/content');
export const DATABASE_FILE = 'content.db';
