import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Library } from '@/db/library';
import { LibraryContext } from '@/hooks/use-library';
import { i18n } from '@/i18n/i18n';
import type { TextRow } from '@/types/row';

/** Everyday words, one in each column. */
export const WORDS = { de: 'Wasser', cop: 'ⲙⲱⲟⲩ', copTranslit: 'mo-ou', ar: 'ماء' };
export const ROW: TextRow = { id: 'text/1', headingId: 'text', kind: 'text', ...WORDS };

export const EVEN_HIDDEN = { includeHiddenElements: true };

const library = { catalog: { translations: [] } } as unknown as Library;

export function show(element: ReactElement): void {
  render(
    <I18nextProvider i18n={i18n}>
      <LibraryContext value={library}>{element}</LibraryContext>
    </I18nextProvider>,
  );
}
