import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';
import { officesOf } from '@/liturgy/calendar/day-readings';
import { titleOfOffice } from '@/liturgy/calendar/office-titles';
import { formatReference } from '@/liturgy/format-reference';
import { dayReadingsId } from '@/liturgy/section-ids';
import { SLOT_TITLES } from '@/liturgy/slot-titles';
import type { DaySummary } from '@/types/listing';

const USUAL_OFFICES = ['vespers', 'matins', 'liturgy'];

export function OfficeCards({ summary: { day, readings } }: { summary: DaySummary }): ReactElement {
  const { t } = useTranslation('home');
  const { lang } = useAppearance();
  const { openText } = useAppNavigation();
  const held = officesOf(readings);
  return (
    <>
      {held.map((office) => (
        <Card
          key={office}
          testID={`office-${office}`}
          title={titleOfOffice(office)[lang]}
          onPress={() => openText({ sectionId: dayReadingsId(office) }, day.date)}
        >
          {readings
            .filter((reading) => reading.office === office)
            .map(({ slot, ref }, index) => (
              <View key={index} style={styles.reading}>
                <AppText variant="small" ink="secondary" style={styles.slot}>
                  {SLOT_TITLES[slot][lang]}
                </AppText>
                <AppText variant="small" style={styles.reference}>
                  {formatReference(ref, lang)}
                </AppText>
              </View>
            ))}
        </Card>
      ))}
      {USUAL_OFFICES.filter((office) => !held.includes(office)).map((office) => (
        <Card
          key={office}
          isMinor
          testID={`office-${office}`}
          title={titleOfOffice(office)[lang]}
          subtitle={t('noOffice')}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', gap: SPACE.small },
  slot: { width: 100 },
  reference: { flex: 1 },
});
