import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { layoutColumns } from '@/constants/column-layout';
import en from '@/locales/en.json';
import { TEXT_LANGS, type TextLang } from '@/types/language';
import type { TextRow } from '@/types/row';

import { TextRowView } from '../text-row-view';
import { EVEN_HIDDEN, ROW, show, WORDS } from './harness';

function showRow(row: TextRow, chosen: TextLang[] = [...TEXT_LANGS], scale = 1) {
  const layout = layoutColumns({ width: 390, scale, chosen, present: [...TEXT_LANGS] });
  show(<TextRowView row={row} layout={layout} />);
}

/** The language and words of each tagged cell that a screen reader reaches, in order. */
function spoken(): string[][] {
  return screen.root
    .findAll(({ type, props }) => typeof type === 'string' && props.accessibilityLanguage)
    .filter(({ props }) => !props['aria-hidden'])
    .map(({ props, children }) => [
      props.accessibilityLanguage,
      props['aria-label'] ?? children[0],
    ]);
}

it.each([1, 2])('is read in the chosen order, each cell in its language, at scale %d', (scale) => {
  showRow(ROW, ['ar', 'cop', 'de'], scale);
  expect(spoken()).toEqual([
    ['ar', WORDS.ar],
    ['en', WORDS.copTranslit],
    ['de', WORDS.de],
  ]);
});

it('shows a dash for each lacking language, and reads only the rest', () => {
  showRow({ ...ROW, de: null, cop: null, copTranslit: null });
  expect(screen.getAllByText('—', EVEN_HIDDEN)).toHaveLength(2);
  expect(spoken()).toEqual([['ar', WORDS.ar]]);
});

it('names a new speaker in words, not only by colour', () => {
  showRow({ ...ROW, speaker: 'priest', voice: 'priest', silent: true });
  expect(screen.queryByText(`${en.reader.priest} · ${en.reader.silent}`)).not.toBeNull();
});

it('does not name a speaker who goes on', () => {
  showRow({ ...ROW, voice: 'priest' });
  expect(screen.queryByText(en.reader.priest)).toBeNull();
});
