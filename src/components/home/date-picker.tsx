import { addMonths } from 'date-fns/addMonths';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Popover } from '@/components/ui/popover';
import { Stepper } from '@/components/ui/stepper';
import { Tappable } from '@/components/ui/tappable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';
import { formatCivilDate } from '@/i18n/format-date';
import { addDaysTo, isSupportedDate, toIsoDate, toLocalDate } from '@/liturgy/calendar/civil-date';
import { localDigits } from '@/liturgy/digits';
import type { IsoDate } from '@/types/calendar';

type DatePickerProps = { date: IsoDate; onPick: (date: IsoDate) => void; onClose: () => void };

export function DatePicker({ date, onPick, onClose }: DatePickerProps): ReactElement {
  const { t } = useTranslation('home');
  const { colours, lang } = useAppearance();
  const [first, setFirst] = useState(`${date.slice(0, 8)}01`);
  const shifted = (months: number): IsoDate => toIsoDate(addMonths(toLocalDate(first), months));
  const sunday = addDaysTo(first, -toLocalDate(first).getDay());
  const days = Array.from({ length: 42 }, (_, index) => addDaysTo(sunday, index));
  const jumps = [
    {
      months: 1,
      name: formatCivilDate(first, lang, 'month'),
      less: t('previousMonth'),
      more: t('nextMonth'),
    },
    {
      months: 12,
      name: localDigits(first.slice(0, 4), lang),
      less: t('previousYear'),
      more: t('nextYear'),
    },
  ];
  return (
    <Popover label={t('chooseDay')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        {jumps.map(({ months, name, less, more }) => (
          <View key={months} style={styles.jump}>
            <AppText variant="cardTitle">{name}</AppText>
            <Stepper
              lessLabel={less}
              moreLabel={more}
              canLess={isSupportedDate(shifted(-months))}
              canMore={isSupportedDate(shifted(months))}
              onStep={(step) => setFirst(shifted(step * months))}
            />
          </View>
        ))}
        <View style={styles.grid}>
          {days.slice(0, 7).map((day) => (
            <AppText
              key={day}
              aria-hidden
              variant="caption"
              ink="secondary"
              style={[styles.cell, styles.weekday]}
            >
              {formatCivilDate(day, lang, 'shortWeekday')}
            </AppText>
          ))}
          {days.map((day) =>
            day.startsWith(first.slice(0, 8)) ? (
              <Tappable
                key={day}
                aria-label={formatCivilDate(day, lang)}
                onPress={() => onPick(day)}
                style={[styles.cell, day === date && { backgroundColor: colours.accent }]}
              >
                <AppText ink={day === date ? 'onAccent' : 'text'}>
                  {localDigits(Number(day.slice(8)), lang)}
                </AppText>
              </Tappable>
            ) : (
              <View key={day} style={styles.cell} />
            ),
          )}
        </View>
      </ScrollView>
    </Popover>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.medium, gap: SPACE.small },
  jump: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', minWidth: 0, justifyContent: 'center', borderRadius: RADIUS.cell },
  weekday: { textAlign: 'center' },
});
