import { ARABIC_LETTERS, arabicIndexLetter, searchKey } from '@/liturgy/search-key';
import type { Block } from '@/types/content';
import type { Titles } from '@/types/language';
import type { Hymn } from '@/types/listing';

import { type Draft, type Drafts, folderDraft, includesOf, textDraft } from '../draft';
import type { ImportedHymn } from '../hymns/imported-hymn';

const WORDS_OF_A_FIRST_LINE = 6;
const SONGS = { de: 'Arabische Lieder', ar: 'الترانيم', en: 'Arabic hymns' };
const LITURGICAL = { de: 'Liturgische Gesänge', ar: 'الألحان الطقسية', en: 'Liturgical hymns' };

/** It only lists hymns that have their place in another book. */
export const LITURGICAL_HYMNS_ID = 'hymns/liturgical';

/** The imported hymns under their first letters. */
export function songDrafts(hymns: ImportedHymn[]): Draft[] {
  const songs = inArabicOrder(
    hymns.map(({ slug, title, credits, stanzas }) => {
      const blocks: Block[] = stanzas.map(({ kind, number, text }) => ({
        kind: 'text',
        key: `${kind}${number ?? ''}`,
        ar: text,
        chorus: kind === 'chorus' || undefined,
        number: kind === 'verse' ? number?.toString() : undefined,
      }));
      if (credits) {
        const wording = { de: credits, rubricEn: credits, rubricAr: credits };
        blocks.push({ kind: 'rubric', key: 'credits', ...wording, machineTranslated: false });
      }
      const draft = { ...textDraft(`hymns/songs/${slug}`, untranslated(title), blocks), hymn: true };
      return { draft, titleAr: title, firstLetter: firstLetterOf(title) };
    }),
  );
  const letters = [...new Set(songs.map(({ firstLetter }) => firstLetter))].map((letter) =>
    folderDraft(
      `hymns/songs/letter-${ARABIC_LETTERS.indexOf(letter) + 1}`,
      untranslated(letter),
      songs.filter(({ firstLetter }) => firstLetter === letter).map(({ draft }) => draft),
    ),
  );
  return [folderDraft('hymns/songs', SONGS, letters), ...letters, ...songs.map((s) => s.draft)];
}

export function liturgicalHymnsDraft(written: Drafts): Draft {
  const hymns = hymnIndex(written).filter(({ sectionId }) => !sectionId.startsWith('hymns/'));
  return folderDraft(
    LITURGICAL_HYMNS_ID,
    LITURGICAL,
    hymns.map(({ sectionId }) => ({ id: sectionId })),
  );
}

/** Every text marked as a hymn, by itself or by a folder above it, in alphabetical order. */
export function hymnIndex(drafts: Drafts): Hymn[] {
  const hymns = new Map<string, Hymn>();
  function visit(draft: Draft | undefined, inherited?: Draft['hymn']): void {
    const mark = draft?.hymn ?? inherited;
    if (!draft?.titles || !mark) return;
    if (draft.folder) {
      for (const { linkTarget } of includesOf(draft)) visit(drafts.get(linkTarget), mark);
      return;
    }
    const titleAr = (mark === 'first-line' && firstLine(draft, drafts)) || draft.titles.ar;
    hymns.set(draft.id, { sectionId: draft.id, titleAr, firstLetter: firstLetterOf(titleAr) });
  }
  for (const draft of drafts.values()) visit(draft);
  return inArabicOrder([...hymns.values()]);
}

function firstLine({ blocks }: Draft, drafts: Drafts): string | undefined {
  for (const block of blocks) {
    const included = block.kind === 'include' && drafts.get(block.linkTarget);
    const line = included ? firstLine(included, drafts) : block.kind === 'text' && block.ar;
    if (line) {
      const words = line.split(/\s+/).filter((word) => searchKey(word).trim());
      return words.slice(0, WORDS_OF_A_FIRST_LINE).join(' ').replace(/[،.:؛]$/, '');
    }
  }
  return undefined;
}

function inArabicOrder<T extends Pick<Hymn, 'titleAr' | 'firstLetter'>>(items: T[]): T[] {
  const { compare } = new Intl.Collator('ar', { ignorePunctuation: true, sensitivity: 'base' });
  const rank = ({ firstLetter }: T): number => ARABIC_LETTERS.indexOf(firstLetter);
  const plain = ({ titleAr }: T): string => titleAr.replace(/[أإآٱ]/g, 'ا');
  return items
    .map((item) => ({ item, rank: rank(item), title: plain(item) }))
    .sort((a, b) => a.rank - b.rank || compare(a.title, b.title))
    .map(({ item }) => item);
}

/** A title without an Arabic letter sorts first. */
function firstLetterOf(title: string): string {
  return arabicIndexLetter(title) ?? 'ا';
}

function untranslated(title: string): Titles {
  return { de: title, ar: title, en: title };
}
