import { verseId } from '@/liturgy/reference';

import type { SourceVerse, Verses } from './verses';

/** An English `chapter:verse`, or null for text that is left out. */
export type Target = string | null;

/** Targets with word counts between them: `['13:5', 9, '13:6']` cuts a verse after nine words. */
export type Split = [Target, ...(Target | number)[]];

/**
 * Where an edition departs from English numbering, by book and by its own `chapter:verse`.
 * A range such as `'32:2-33': '32:1'` counts on from its target.
 */
export type Numbering = Record<string, Record<string, Target | Split>>;

/** Keys verses to English numbering. Those that land on the same verse are joined in order. */
export function renumber(
  source: SourceVerse[],
  numbering: Numbering,
  otherwise: (verse: SourceVerse) => Target = ({ chapter, verse }) => `${chapter}:${verse}`,
): Verses {
  const rules = expandRanges(numbering);
  const verses: Verses = new Map();
  for (const verse of source) {
    const rule = rules.get(verseId(verse)) ?? [otherwise(verse)];
    for (const [target, text] of cut(verse.text, rule)) {
      if (!target || !text) continue;
      const id = `${verse.book}.${target.replace(':', '.')}`;
      verses.set(id, verses.has(id) ? `${verses.get(id)} ${text}` : text);
    }
  }
  return verses;
}

function expandRanges(numbering: Numbering): Map<string, Split> {
  const rules = new Map<string, Split>();
  for (const [book, table] of Object.entries(numbering)) {
    for (const [range, rule] of Object.entries(table)) {
      const [chapter = 0, first = 0, last = first] = range.split(/[:-]/).map(Number);
      for (let verse = first; verse <= last; verse++) {
        const split: Split = Array.isArray(rule) ? rule : [countOn(rule, verse - first)];
        rules.set(verseId({ book, chapter, verse }), split);
      }
    }
  }
  return rules;
}

function countOn(target: Target, steps: number): Target {
  return target && target.replace(/\d+$/, (verse) => String(Number(verse) + steps));
}

function cut(text: string, split: Split): [Target, string][] {
  if (split.length === 1) return [[split[0], text]];
  const words = text.split(' ');
  return split.flatMap((target, index): [Target, string][] => {
    if (typeof target === 'number') return [];
    const count = split[index + 1];
    return [[target, words.splice(0, typeof count === 'number' ? count : words.length).join(' ')]];
  });
}
