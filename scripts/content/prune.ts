import type { Block } from '@/types/content';

import type { Draft, Drafts } from './draft';

/**
 * Drops the rows that have no words in this build, the sections left without text, and every
 * include of or link to them. Gives the ids of the sections that were left out.
 */
export function prune(drafts: Drafts, hasVerses: (ref: string) => boolean): string[] {
  const verdicts = new Map<string, boolean>();

  function survives(id: string): boolean {
    const known = verdicts.get(id);
    if (known !== undefined) return known;
    verdicts.set(id, false);
    const draft = drafts.get(id);
    const verdict = draft !== undefined && keepWords(draft);
    verdicts.set(id, verdict);
    return verdict;
  }

  function keepWords(draft: Draft): boolean {
    const isAside = ({ kind }: Block): boolean => kind === 'rubric' || kind === 'link';
    // A section written as rubrics alone, such as a step of a sacrament, is whole as it is.
    const isOutline = draft.blocks.length > 0 && draft.blocks.every(isAside);
    draft.blocks = draft.blocks.filter(hasWords);
    return isOutline || !draft.blocks.every(isAside);
  }

  function hasWords(block: Block): boolean {
    if (block.kind === 'include') return survives(block.linkTarget);
    if (block.kind !== 'text' && block.kind !== 'placeholder') return true;
    return Boolean(block.de || block.cop || block.ar || (block.ref && hasVerses(block.ref)));
  }

  const leftOut = [...drafts.keys()].filter((id) => !survives(id));
  for (const id of leftOut) drafts.delete(id);
  for (const draft of drafts.values()) {
    draft.blocks = draft.blocks.filter((b) => b.kind !== 'link' || drafts.has(b.linkTarget));
    if (draft.nextId && !drafts.has(draft.nextId)) draft.nextId = null;
  }
  return leftOut;
}
