import type { ReactElement } from 'react';
import { Platform, Text, View } from 'react-native';

import type { Column } from '@/constants/column-layout';
import { fitWords } from '@/constants/fit-words';
import { SCRIPT_METRICS } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';
import { localDigits } from '@/liturgy/digits';
import type { TextLang } from '@/types/language';
import type { TextRow } from '@/types/row';

type TextCellProps = { row: TextRow; column: Column; fontSize: number; copticInLatin: boolean };

export function TextCell({
  row,
  column: { lang, width },
  fontSize,
  copticInLatin,
}: TextCellProps): ReactElement {
  const { colours } = useAppearance();
  const isLatin = lang === 'cop' && copticInLatin;
  const words = isLatin ? row.copTranslit : row[lang];
  const { fontFamily, size, leading } = SCRIPT_METRICS[isLatin ? 'de' : lang];
  const ink =
    !words || row.silent ? 'secondary' : row.kind === 'readingFormula' ? 'accent' : 'text';
  const style = {
    width,
    fontFamily,
    fontSize:
      lang === 'ar' || !words
        ? fontSize * size
        : fitWords(words, lang === 'cop' && !isLatin ? 'coptic' : 'latin', width, fontSize),
    lineHeight: Math.round(fontSize * size * leading),
    color: colours[ink],
    ...(lang === 'ar' ? RIGHT_TO_LEFT : LEFT_TO_RIGHT),
  };
  const cell = (
    <Text
      {...languageTag(lang)}
      aria-hidden={!words || lang === 'cop'}
      allowFontScaling={false}
      style={style}
    >
      {words && row.number ? (
        <Text
          style={{
            color: colours.accent,
            fontSize: fontSize * 0.72,
            lineHeight: Platform.select({ web: fontSize }),
          }}
        >{`${localDigits(row.number, lang === 'ar' ? 'ar' : 'en')} `}</Text>
      ) : null}
      {words ?? '—'}
    </Text>
  );
  if (lang !== 'cop' || !words) return cell;
  // No voice reads Coptic letters, so only the transliteration is exposed, to an English one.
  return (
    <View
      accessible
      role={Platform.select({ web: 'img' })}
      aria-label={row.copTranslit ?? undefined}
      {...languageTag('en')}
    >
      {cell}
    </View>
  );
}

function languageTag(lang: TextLang | 'en'): object {
  return Platform.OS === 'web'
    ? { lang, dir: lang === 'ar' ? 'rtl' : 'ltr' }
    : { accessibilityLanguage: lang };
}

const RIGHT_TO_LEFT = { textAlign: 'right', writingDirection: 'rtl' } as const;
const LEFT_TO_RIGHT = { textAlign: 'left', writingDirection: 'ltr' } as const;
