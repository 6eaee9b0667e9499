import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { TEXT_LANGS, type TextLang } from '@/types/language';

import { TextCell } from '../text-cell';
import { EVEN_HIDDEN, ROW, show, WORDS } from './harness';

function showCell(lang: TextLang, row = ROW, copticInLatin = false) {
  const column = { lang, width: 120, isStrip: false };
  show(<TextCell row={row} column={column} fontSize={16} copticInLatin={copticInLatin} />);
}

it.each([
  ['de', 'ltr'],
  ['ar', 'rtl'],
] as ['de' | 'ar', string][])('tags a %s cell and writes it %s', (lang, writingDirection) => {
  showCell(lang);
  const cell = screen.getByText(WORDS[lang]);
  expect(cell.props.accessibilityLanguage).toBe(lang);
  expect(cell.props.style).toMatchObject({ writingDirection });
});

it('shows Coptic letters but exposes only the transliteration, to an English voice', () => {
  showCell('cop');
  expect(screen.queryByText(WORDS.cop, EVEN_HIDDEN)).not.toBeNull();
  expect(screen.queryByText(WORDS.cop)).toBeNull();
  expect(screen.getByLabelText(WORDS.copTranslit).props).toMatchObject({
    accessible: true,
    accessibilityLanguage: 'en',
  });
});

it('exposes the transliteration once when it is also what is shown', () => {
  showCell('cop', ROW, true);
  expect(screen.queryByText(WORDS.cop, EVEN_HIDDEN)).toBeNull();
  expect(screen.queryByText(WORDS.copTranslit, EVEN_HIDDEN)).not.toBeNull();
  expect(screen.queryByText(WORDS.copTranslit)).toBeNull();
  expect(screen.getAllByLabelText(WORDS.copTranslit)).toHaveLength(1);
});

it.each([...TEXT_LANGS])('shows an unspoken dash, without a number, for lacking %s', (lang) => {
  showCell(lang, { ...ROW, number: '3', [lang]: null });
  expect(screen.queryByText('—', EVEN_HIDDEN)).not.toBeNull();
  expect(screen.queryByText('—')).toBeNull();
  expect(screen.queryByLabelText(WORDS.copTranslit)).toBeNull();
});

it('numbers an Arabic verse in Arabic digits', () => {
  showCell('ar', { ...ROW, number: '12' });
  expect(screen.getByText(`١٢ ${WORDS.ar}`).props.accessibilityLanguage).toBe('ar');
});
