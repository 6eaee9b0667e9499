import { readFileSync } from 'node:fs';
import path from 'node:path';

import { create, type Font } from 'fontkit';

import type { TextLang } from '@/types/language';

import { packageFolder } from '../sources/package-folder';

const TOKEN = /\{(pope|antioch|eritrea|come|(partners|fathers)(:(nom|acc|gen|dat|greek))?)\}/g;
const LEFTOVERS: [RegExp, string][] = [
  [/\[\*|[{}]|\(\s*(\.{2,}|…)\s*\)/, 'a leftover marker'],
  [/البابا[^.،]{0,20}شنود|ⲡⲁⲡⲁ ⲁⲃⲃⲁ \(?Ϣⲉⲛⲟⲩ|Ϣⲉⲛⲟⲩⲇⲁ/i, 'the late Pope; fix it to {pope}'],
];
const SCRIPT_FONTS = {
  cop: charactersOf('noto-sans-coptic', 'NotoSansCoptic_400Regular.ttf'),
  ar: charactersOf('noto-naskh-arabic', '400Regular/NotoNaskhArabic_400Regular.ttf'),
};

/** What must not reach the screen, or null for a clean cell. */
export function faultOfCell(lang: TextLang, cell: string): string | null {
  const text = cell.replace(TOKEN, '');
  const leftover = LEFTOVERS.find(([pattern]) => pattern.test(text));
  if (leftover) return `has ${leftover[1]}`;
  if (lang === 'de') return null;
  const latin = /[A-Za-z]+/.exec(text.replace(/\bN\./g, ''));
  if (latin) return `has the Latin letters "${latin[0]}"`;
  const lacking = unprintable(lang, text);
  return lacking ? `has "${lacking}", which our font lacks` : null;
}

/** The first character that the bundled font of that script cannot draw. */
export function unprintable(lang: 'cop' | 'ar', text: string): string | undefined {
  return [...text].find((character) => character !== '\n' && !SCRIPT_FONTS[lang].has(character));
}

function charactersOf(family: string, file: string): Set<string> {
  const font = create(readFileSync(path.join(packageFolder(`@expo-google-fonts/${family}`), file))) as Font;
  return new Set(font.characterSet.map((code) => String.fromCodePoint(code)));
}
