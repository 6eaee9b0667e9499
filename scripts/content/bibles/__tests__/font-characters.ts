import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from '../../source-files';
import { packageFolder } from '../../sources/package-folder';

/** The characters of a bundled font's regular weight, from its format 4 `cmap` table. */
export function fontCharacters(family: string): Set<string> {
  const folder = packageFolder(`@expo-google-fonts/${family}`);
  const font = readFileSync(path.join(folder, listFiles(folder, '400Regular.ttf')[0]!));
  const cmap = font.readUInt32BE(font.indexOf('cmap') + 8);
  const table = Array.from(
    { length: font.readUInt16BE(cmap + 2) },
    (_, index) => cmap + font.readUInt32BE(cmap + 8 + 8 * index),
  ).find((offset) => font.readUInt16BE(offset) === 4)!;
  const segmentBytes = font.readUInt16BE(table + 6);
  const characters = new Set<string>();
  for (let offset = 0; offset < segmentBytes; offset += 2) {
    const first = font.readUInt16BE(table + 16 + segmentBytes + offset);
    const last = font.readUInt16BE(table + 14 + offset);
    for (let code = first; code <= last; code++) characters.add(String.fromCharCode(code));
  }
  return characters;
}
