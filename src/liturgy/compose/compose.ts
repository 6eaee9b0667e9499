import type { IsoDate } from '@/types/calendar';
import type { Catalog } from '@/types/catalog';
import type { Block, IncludeBlock, Place, Section, TextBlock } from '@/types/content';
import type { Row } from '@/types/row';

import { addDaysTo } from '../calendar/civil-date';
import { officesOf, readingsOfDay } from '../calendar/day-readings';
import { describeDay } from '../calendar/describe-day';
import { easterOf } from '../calendar/easter';
import { holds } from '../condition';
import { childRowId } from '../row-id';
import { synaxariumDayId } from '../section-ids';
import { composeReading } from './compose-reading';
import { Composition, type Scope, type TextRequest } from './composition';
import { fillTokens } from './fill-tokens';
import { cellsOf, type Shelf, type Wants } from './shelf';

const OTHER_FORMS = { de: 'Andere Formen', ar: 'صيغ أخرى', en: 'Other forms' };

export type Composed = {
  rows: Row[];
  wants: Wants;
  isCut: boolean;
  section?: Section;
  next?: Section;
};

/**
 * Turns stored blocks into the rows of one day. The rows are complete once `wants` is empty;
 * until then, put what it names on the shelf and call again.
 */
export function compose(request: TextRequest, shelf: Shelf, catalog: Catalog): Composed {
  const text = new Composition(request, shelf, catalog);
  const { sectionId: id } = request;
  const scope = { path: id, headingId: id, level: 0, ...onDay(text, request.date, []) };
  const section = text.need('blocks', id) && shelf.sections.get(id);
  if (section) addSection(text, section, { id, isOpen: true }, scope);
  const next = shelf.sections.get(section?.nextId ?? '');
  return { rows: text.rows, wants: text.wants, isCut: text.isFull, section, next };
}

/** The day that a text is assembled for: its own, if it has one, in the year of `date`. */
export function dateOfText({ easterOffset }: Section, date: IsoDate): IsoDate {
  return easterOffset === null ? date : addDaysTo(easterOf(Number(date.slice(0, 4))), easterOffset);
}

function onDay(
  text: Composition,
  date: IsoDate,
  within: string[],
): Pick<Scope, 'given' | 'readings'> {
  const { celebrants, extraPatriarchs } = text.request;
  const day = describeDay(date, text.catalog.observances);
  const readings = readingsOfDay(day, text.need('readings', day.key) ?? []);
  const offices = officesOf(readings);
  return { readings, given: { day, offices, bishops: celebrants.length, extraPatriarchs, within } };
}

type Placement = { id: string; isOpen: boolean; inline?: boolean };

function addSection(text: Composition, section: Section, placement: Placement, outer: Scope): void {
  const { id, isOpen, inline } = placement;
  const unreviewed = section.unreviewed ? 'text' : undefined;
  let scope =
    section.titles && !inline
      ? text.addHeading({ id, titles: section.titles, unreviewed }, outer, isOpen)
      : { ...outer, path: id };
  if (!scope) return;

  const within = section.sets ? [...scope.given.within, section.sets] : scope.given.within;
  if (section.easterOffset !== null) {
    scope = { ...scope, ...onDay(text, dateOfText(section, text.request.date), within) };
  } else if (section.sets) scope = { ...scope, given: { ...scope.given, within } };

  const blocks = text.need('blocks', section.id) ?? [];
  const listsTexts = section.folder && text.request.expanded !== 'all';
  for (const [index, block] of blocks.entries()) {
    if (text.isFull) return;
    if (block.kind !== 'include') addBlock(text, block, scope);
    else if (listsTexts) addLink(text, block, { sectionId: block.linkTarget }, scope);
    else if (!block.choice) addBlock(text, block, scope);
    else if (block.choice !== (blocks[index - 1] as IncludeBlock | undefined)?.choice) {
      const options = blocks.filter(
        (other): other is IncludeBlock => other.kind === 'include' && other.choice === block.choice,
      );
      addChoice(text, options, scope);
    }
  }
}

function addBlock(text: Composition, block: Block, scope: Scope): void {
  const id = childRowId(scope.path, block.key);
  if (!holds(block.when, scope.given) && !text.reveals(id)) return;
  switch (block.kind) {
    case 'include':
      return addInclude(text, block, scope);
    case 'reading':
      return composeReading(text, block, scope);
    case 'link':
      return addLink(text, block, block.place ?? { sectionId: block.linkTarget }, scope);
    case 'synaxarium': {
      const dayId = synaxariumDayId(scope.given.day.coptic);
      const section = text.need('blocks', dayId) && text.shelf.sections.get(dayId);
      return section && addSection(text, section, { id, isOpen: true }, scope);
    }
    case 'rubric': {
      const { kind, de, rubricAr: ar, rubricEn: en, machineTranslated } = block;
      const { headingId } = scope;
      text.rows.push({ id, headingId, kind, titles: { de, ar, en }, machineTranslated });
      return;
    }
    default:
      return addWords(text, block, scope);
  }
}

function addInclude(text: Composition, block: IncludeBlock, scope: Scope): void {
  const section = text.shelf.sections.get(block.linkTarget);
  const id = childRowId(scope.path, block.key);
  const isOpen = holds(block.open, scope.given);
  if (section) addSection(text, section, { id, isOpen, inline: block.inline }, scope);
}

/** The day's form, then the others under one collapsed heading. */
function addChoice(text: Composition, options: IncludeBlock[], scope: Scope): void {
  const idOf = ({ key }: IncludeBlock): string => childRowId(scope.path, key);
  const isRevealed = options.some((option) => text.reveals(idOf(option)));
  const [first] = options;
  if (!first?.choice || (!holds(first.choiceWhen, scope.given) && !isRevealed)) return;

  const chosen = options.find(({ when }) => holds(when, scope.given));
  if (chosen) addInclude(text, chosen, scope);
  const others = options.filter(
    (option, index) =>
      text.reveals(idOf(option)) ||
      (option.linkTarget !== chosen?.linkTarget &&
        options.findIndex(({ linkTarget }) => linkTarget === option.linkTarget) === index),
  );
  const alternatives = others.filter((option) => option !== chosen);
  if (alternatives.length === 0 || text.request.expanded === 'all') return;

  const heading = { id: childRowId(scope.path, first.choice), titles: OTHER_FORMS };
  const isOpen = alternatives.some((option) => text.reveals(idOf(option)));
  const below = text.addHeading(heading, scope, isOpen);
  if (!below) return;
  // An alternative keeps the id that it has on the days when it is the chosen form.
  for (const option of alternatives) {
    addInclude(text, { ...option, inline: false, open: 'never' }, { ...below, path: scope.path });
  }
}

function addLink(
  text: Composition,
  { key, linkTarget }: { key: string; linkTarget: string },
  place: Place,
  { path, headingId }: Scope,
): void {
  const titles = text.shelf.sections.get(linkTarget)?.titles;
  if (titles) text.rows.push({ id: childRowId(path, key), headingId, kind: 'link', titles, place });
}

function addWords(text: Composition, block: TextBlock, { path, headingId, given }: Scope): void {
  if (block.placeholderKey === 'bishops' && given.bishops === 0) return;
  if (block.placeholderKey === 'extraPatriarchs' && !given.extraPatriarchs) return;
  const verses = block.ref ? text.need('passages', block.ref) : [];
  if (!verses) return;
  const { words, celebrantForms } = text.catalog;
  const wording = { words, celebrantForms, celebrants: text.request.celebrants };
  text.addText({
    id: childRowId(path, block.key),
    headingId,
    kind: block.kind,
    voice: block.speaker,
    silent: block.silent,
    chorus: block.chorus,
    number: block.number ?? verses[0]?.ref.split('.')[2],
    ...fillTokens(cellsOf(block, verses), wording, given),
  });
}
