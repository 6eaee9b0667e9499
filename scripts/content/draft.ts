import { uniqueKeys } from '@/liturgy/row-id';
import type { Block, IncludeBlock, RubricBlock, Section } from '@/types/content';
import type { Titles } from '@/types/language';

/** A section with its blocks, on its way into the database. */
export type Draft = Section & {
  blocks: Block[];
  /** Whether it enters the hymn index, by its title or by its first line. */
  hymn?: boolean | 'first-line';
  /** By block key: where the row was written, and its author's note on a flag. */
  origins?: Map<string, { where: string; note?: string }>;
};

export type Drafts = Map<string, Draft>;

export function textDraft(id: string, titles: Titles | null, blocks: Block[]): Draft {
  const uniqueKey = uniqueKeys();
  return {
    id,
    titles,
    folder: false,
    unreviewed: false,
    nextId: null,
    sets: null,
    easterOffset: null,
    blocks: blocks.map((block) => ({ ...block, key: uniqueKey(block.key) })),
  };
}

export function folderDraft(id: string, titles: Titles, children: { id: string }[]): Draft {
  const blocks = folderBlocks(children.map((child) => child.id));
  return { ...textDraft(id, titles, []), folder: true, blocks };
}

export function folderBlocks(childIds: string[]): IncludeBlock[] {
  const uniqueKey = uniqueKeys();
  return childIds.map(includeOf).map((block) => ({ ...block, key: uniqueKey(block.key) }));
}

export function includeOf(id: string): IncludeBlock {
  return { kind: 'include', key: id.slice(id.lastIndexOf('/') + 1), linkTarget: id };
}

export function rubricOf({ de, en, ar }: Titles): RubricBlock {
  return { kind: 'rubric', key: 'note', de, rubricEn: en, rubricAr: ar, machineTranslated: true };
}

export function includesOf(draft: Draft): IncludeBlock[] {
  return draft.blocks.filter((block) => block.kind === 'include');
}
