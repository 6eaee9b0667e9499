import type { Catalog } from '@/types/catalog';
import type { Celebrant } from '@/types/celebrant';
import type { Cells, TextLang } from '@/types/language';

import { type Circumstances, holds } from '../condition';
import { transliterate } from '../transliterate';
import { nameFathers, namePartners } from './name-bishops';

const TOKEN = /\{(\w+)(?::(\w+))?\}/g;

export type Wording = Pick<Catalog, 'words' | 'celebrantForms'> & { celebrants: Celebrant[] };

/** Puts names and the day's words in the place of tokens such as `{pope}`. */
export function fillTokens(cells: Cells, wording: Wording, given: Circumstances): Cells {
  function fill(lang: TextLang): string | null {
    const text = cells[lang];
    if (!text?.includes('{')) return text;
    const filled = text.replace(TOKEN, (whole, token: string, grammaticalCase?: string) => {
      if (token !== 'partners' && token !== 'fathers') {
        const word = wording.words.find((w) => w.token === token && holds(w.when, given));
        return word?.[lang] ?? whole;
      }
      const forms = wording.celebrantForms.filter(({ language }) => language === lang);
      const form = forms.find((f) => f.grammaticalCase === grammaticalCase) ?? forms[0];
      const name = token === 'partners' ? namePartners : nameFathers;
      return form ? name(wording.celebrants, form) : whole;
    });
    // An ordinal's full stop also ends the sentence.
    return filled.replace(/(\bI+\.)\./g, '$1');
  }

  const cop = fill('cop');
  const copTranslit = cop && cop !== cells.cop ? transliterate(cop) : cells.copTranslit;
  return { de: fill('de'), cop, copTranslit, ar: fill('ar') };
}
