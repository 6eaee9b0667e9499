import { beforeEach, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import en from '@/locales/en.json';
import { sectionStateStore } from '@/stores/expansion-stores';
import type { HeadingRow } from '@/types/row';

import { HeadingView } from '../heading-view';
import { show } from './harness';

const HEADING: HeadingRow = {
  id: 'text/part',
  headingId: 'text',
  kind: 'heading',
  titles: { de: 'Erster Teil', ar: 'الجزء الأول', en: 'First part' },
  level: 1,
  collapsed: false,
  startsOpen: true,
};

function showHeading(change: Partial<HeadingRow> = {}) {
  show(<HeadingView row={{ ...HEADING, ...change }} />);
}

beforeEach(() => sectionStateStore.load());

it.each([
  [0, 1],
  [1, 2],
  [9, 6],
])('gives level %d the heading role at level %d', (level, ariaLevel) => {
  showHeading({ level });
  expect(screen.root.props).toMatchObject({ role: 'heading', 'aria-level': ariaLevel });
});

it('makes no button of the title of the whole text', () => {
  showHeading({ level: 0 });
  expect(screen.queryByText('First part')).not.toBeNull();
  expect(screen.queryByRole('button')).toBeNull();
});

it.each([true, false])('tells its expanded state when collapsed is %s', (collapsed) => {
  showHeading({ collapsed });
  const button = screen.getByRole('button', { name: 'First part' });
  expect(button.props.accessibilityState.expanded).toBe(!collapsed);
});

it('collapses the prayer when pressed', () => {
  showHeading();
  fireEvent.press(screen.getByRole('button'));
  expect(sectionStateStore.get()).toEqual([{ sectionId: HEADING.id, expanded: false }]);
});

it('exposes the mark of an unreviewed translation', () => {
  showHeading({ unreviewed: 'text' });
  expect(screen.queryByText(en.reader.unreviewed)).not.toBeNull();
});
