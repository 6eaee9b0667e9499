import { parse } from 'yaml';
import { z } from 'zod';

import type { Word } from '@/types/catalog';
import { ADDRESS_FORMS, type CelebrantForm } from '@/types/celebrant';
import { TEXT_LANGS } from '@/types/language';

import type { ConditionParser } from './books/parse-condition';
import { contentPath } from './content-path';
import { parseFile } from './source-files';
import { parseShape } from './sources/parse-shape';

const text = z.string();
const wordsSchema = z.record(
  text,
  z.array(z.strictObject({ when: text.optional(), de: text, cop: text, ar: text })),
);
const byCount = z.tuple([text, text, text]).transform(([one, two, many]) => ({ one, two, many }));
const formSchema = z.strictObject({
  partners: byCount,
  fathers: byCount,
  ranks: z.strictObject({ pope: byCount, metropolitan: byCount, bishop: byCount }),
  addresses: z.record(z.enum(ADDRESS_FORMS), text),
  person: text,
  comma: text,
  and: text,
});
const formsSchema = z.record(z.enum(TEXT_LANGS), z.record(text, z.looseObject({})));

export function readWords(parseCondition: ConditionParser): Word[] {
  return parseFile(contentPath('words.yaml'), (yaml) =>
    Object.entries(parseShape(wordsSchema, parse(yaml))).flatMap(([token, values]) =>
      values.map(({ when, ...cells }) => ({
        token,
        ...cells,
        when: when ? parseCondition(when) : undefined,
      })),
    ),
  );
}

export function readCelebrantForms(): CelebrantForm[] {
  return parseFile(contentPath('celebrant-forms.yaml'), (yaml) => {
    const forms = parseShape(formsSchema, parse(yaml));
    return TEXT_LANGS.flatMap((language) =>
      Object.entries(forms[language]).map(([grammaticalCase, form]) => ({
        language,
        grammaticalCase,
        ...parseShape(formSchema, { ...Object.values(forms[language])[0], ...form }),
      })),
    );
  });
}
