import type { ReadingBlock, Verse } from '@/types/content';
import type { ReadingSlot } from '@/types/scripture';

import { childRowId, uniqueKeys } from '../row-id';
import { formulasId } from '../section-ids';
import { SLOT_TITLES } from '../slot-titles';
import type { Composition, Scope } from './composition';
import { cellsOf } from './shelf';

const LACKING = {
  de: 'Diese Lesung ist in dieser Ausgabe nicht enthalten.',
  ar: 'هذه القراءة غير متوفرة في هذه الطبعة.',
  en: 'This edition does not have this reading.',
};

/** A fixed passage, or each of the day's readings that fill the block's slots. */
export function composeReading(text: Composition, block: ReadingBlock, scope: Scope): void {
  const id = childRowId(scope.path, block.key);
  if ('ref' in block) return addPassage(text, { id, ref: block.ref, slot: block.slot }, scope);
  const uniqueKey = uniqueKeys();
  for (const { office, slot, ref } of scope.readings) {
    if (office !== block.office || !block.slots.includes(slot) || text.isFull) continue;
    addPassage(text, { id: childRowId(id, uniqueKey(slot)), ref, slot }, scope);
  }
}

type Passage = { id: string; ref: string; slot?: ReadingSlot };

function addPassage(text: Composition, { id, ref, slot }: Passage, outer: Scope): void {
  const verses = text.need('passages', ref);
  const formulas = slot ? text.need('blocks', formulasId(slot, ref)) : [];
  if (!verses || !formulas) return;

  const standInBible = verses.find(
    ({ translationId }) => translationId && translationId !== text.request.bibleTranslationId,
  )?.translationId as string | undefined;
  const heading = { id, ref, standInBible, unreviewed: 'formulas' as const };
  const scope = slot
    ? text.addHeading({ ...heading, titles: SLOT_TITLES[slot] }, outer, true)
    : { ...outer, path: id };
  if (!scope) return;

  const at = (key: string): { id: string; headingId: string } => ({
    id: childRowId(id, key),
    headingId: scope.headingId,
  });
  const addFormula = (key: string): void => {
    const formula = formulas.find((block) => block.key === key);
    if (formula?.kind !== 'readingFormula') return;
    text.addText({ ...at(key), kind: formula.kind, ...cellsOf(formula) });
  };

  addFormula('opening');
  if (verses.length === 0) {
    text.rows.push({ ...at('lacking'), kind: 'rubric', titles: LACKING, machineTranslated: false });
  }
  const uniqueKey = uniqueKeys();
  verses.forEach(({ ref: verseRef, de, cop, copTranslit, ar }, index) => {
    const number = numberOf(verseRef, verses[index - 1]);
    text.addText({ ...at(uniqueKey(verseRef)), kind: 'text', number, de, cop, copTranslit, ar });
  });
  addFormula('closing');
}

/** The verse alone, or chapter and verse where the passage enters another chapter. */
function numberOf(verseRef: string, previous: Verse | undefined): string {
  const [, chapter, verse = ''] = verseRef.split('.');
  return previous && previous.ref.split('.')[1] !== chapter ? `${chapter}:${verse}` : verse;
}
