import { createRequire } from 'node:module';
import path from 'node:path';

export function packageFolder(name: string): string {
  return path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
}
