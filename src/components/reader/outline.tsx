import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Tappable } from '@/components/ui/tappable';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';
import type { HeadingRow, Row } from '@/types/row';

type OutlineProps = { rows: Row[]; currentId?: string; onPick: (heading: HeadingRow) => void };

/** The prayers of a text, opened at the current one. */
export function Outline({ rows, currentId, onPick }: OutlineProps): ReactElement {
  const { colours, lang } = useAppearance();
  const list = useRef<ScrollView>(null);
  return (
    <ScrollView ref={list} contentContainerStyle={styles.list}>
      {rows
        .filter((row) => row.kind === 'heading')
        .map((row) => (
          <Tappable
            key={row.id}
            onPress={() => onPick(row)}
            onLayout={
              row.id === currentId
                ? ({ nativeEvent }) =>
                    list.current?.scrollTo({
                      y: nativeEvent.layout.y - 2 * TARGET,
                      animated: false,
                    })
                : undefined
            }
            style={[
              styles.entry,
              { paddingStart: SPACE.medium * row.level },
              row.id === currentId && { backgroundColor: colours.selected },
            ]}
          >
            <AppText variant={row.level < 2 ? 'strong' : 'body'} style={styles.title}>
              {row.titles[lang]}
            </AppText>
          </Tappable>
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.medium },
  entry: { borderRadius: RADIUS.cell },
  title: { flex: 1 },
});
