import { type NavigationProp, StackActions, useNavigation } from '@react-navigation/native';

import { uncoverRow } from '@/stores/expansion-stores';
import { pickedDayStore } from '@/stores/shell-stores';
import type { IsoDate } from '@/types/calendar';
import type { Place } from '@/types/content';
import type { StackParams, TabParams } from '@/types/routes';

export type AppNavigation = {
  open: NavigationProp<StackParams>['navigate'];
  openTab(tab: keyof TabParams): void;
  /** Shows that day on Home, or the current one. */
  openDay(date?: IsoDate): void;
  /** On top of the current screen, so that Back returns to it. By default for the selected day. */
  openText(place: Place, date?: IsoDate): void;
  goBack(): void;
};

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<NavigationProp<StackParams>>();
  const toTabs = (params: StackParams['Tabs']): void =>
    navigation.dispatch(StackActions.popTo('Tabs', params));
  const openDay = (date?: IsoDate): void => toTabs({ screen: 'Today', params: { date } });
  return {
    open: navigation.navigate,
    openDay,
    openTab: (screen) =>
      screen === 'Today' ? openDay(pickedDayStore.get() ?? undefined) : toTabs({ screen }),
    openText: ({ sectionId, rowId }, date = pickedDayStore.get() ?? undefined) => {
      if (rowId) uncoverRow(rowId);
      navigation.dispatch(StackActions.push('Reader', { sectionId, rowId, date }));
    },
    goBack: () => (navigation.canGoBack() ? navigation.goBack() : openDay()),
  };
}
