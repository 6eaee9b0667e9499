import { describe, expect, it, vi } from 'vitest';

import type { TextLang } from '@/types/language';

import { COLUMN_GAP, type ColumnLayout, layoutColumns } from '../column-layout';

vi.mock('react-native', () => ({ Platform: { select: () => undefined } }));

const ALL: TextLang[] = ['de', 'cop', 'ar'];
const SUBSETS = [1, 2, 3, 4, 5, 6, 7].map((bits) => ALL.filter((_, index) => bits & (1 << index)));
const SCALES = Array.from({ length: 13 }, (_, step) => (8 + step) / 10);

function layout(width: number, scale = 1, chosen = ALL, present = ALL): ColumnLayout {
  return layoutColumns({ width, scale, chosen, present });
}

function langsOf({ columns }: ColumnLayout): TextLang[] {
  return columns.map(({ lang }) => lang);
}

describe.each([320, 390, 1024])('at %d points', (screen) => {
  it('fits the screen and shows some text, whatever is chosen and present', () => {
    for (const scale of SCALES)
      for (const chosen of SUBSETS)
        for (const present of [[], ...SUBSETS]) {
          const { columns, isStacked, width, fontSize } = layout(screen, scale, chosen, present);
          const widths = columns.map((column) => column.width);
          const used = isStacked
            ? Math.max(...widths)
            : widths.reduce((sum, next) => sum + COLUMN_GAP + next);
          const filled = columns.filter(({ isStrip }) => !isStrip);
          expect(used).toBeLessThanOrEqual(width);
          expect(width).toBeLessThan(screen);
          expect(fontSize).toBeGreaterThanOrEqual(14 * scale);
          expect(filled).not.toHaveLength(0);
          for (const column of filled) expect(column.width / fontSize).toBeGreaterThan(5);
        }
  });

  it('sets three languages side by side in the chosen order', () => {
    const result = layout(screen, 1, ['ar', 'de', 'cop']);
    expect(result.isStacked).toBe(false);
    expect(langsOf(result)).toEqual(['ar', 'de', 'cop']);
  });

  it('grows the text in step with the scale', () => {
    for (const scale of SCALES)
      expect(layout(screen, scale).fontSize).toBeCloseTo(scale * layout(screen).fontSize);
  });

  it('narrows a language that the text lacks to a strip', () => {
    const { columns } = layout(screen, 1, ALL, ['de', 'ar']);
    expect(columns.map(({ isStrip }) => isStrip)).toEqual([false, true, false]);
    expect(columns[1]?.width).toBeLessThan(20);
  });
});

it.each([320, 390])('stacks large text at full width on a phone of %d points', (screen) => {
  const { isStacked, columns, width } = layout(screen, 2);
  expect(isStacked).toBe(true);
  expect(columns.map((column) => column.width)).toEqual([width, width, width]);
});

it('keeps the columns on a tablet at the largest scale', () => {
  expect(layout(1024, 2).isStacked).toBe(false);
});

it('leaves strips out of a stack', () => {
  expect(langsOf(layout(320, 2, ALL, ['de', 'ar']))).toEqual(['de', 'ar']);
});

it('gives a text in one language a single column of a readable length', () => {
  expect(layout(1024, 1, ALL, ['ar']).columns).toEqual([
    { lang: 'ar', width: 680, isStrip: false },
  ]);
});

it('shows the languages of a text that has none of the chosen ones', () => {
  expect(langsOf(layout(390, 1, ['de'], ['cop', 'ar']))).toEqual(['cop', 'ar']);
});
