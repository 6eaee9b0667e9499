import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColumnLayout, layoutColumns } from '@/constants/column-layout';
import { TEXT_LANGS } from '@/types/language';
import { isTextRow, type Row } from '@/types/row';

import { useAppearance } from './use-appearance';
import { useSetting } from './use-setting';

export function useColumnLayout(rows: Row[]): ColumnLayout {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  const scale = useSetting('fontScale') * useAppearance().textScale;
  const chosen = useSetting('textLangs');
  const present = TEXT_LANGS.filter((lang) => rows.some((row) => isTextRow(row) && row[lang]));
  return layoutColumns({ width, scale, chosen, present });
}
