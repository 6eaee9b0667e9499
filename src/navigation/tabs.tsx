import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SideMenu } from '@/components/shell/side-menu';
import { Icon } from '@/components/ui/icon';
import { FONTS } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';
import { useStore } from '@/hooks/use-store';
import { LibraryScreen } from '@/screens/library-screen';
import { TodayScreen } from '@/screens/today-screen';
import { sideMenuStore } from '@/stores/shell-stores';
import type { TabParams } from '@/types/routes';

import { Layer } from './layer';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const { colours } = useAppearance();
  const isMenuOpen = useStore(sideMenuStore);
  return (
    <>
      <Tab.Navigator
        safeAreaInsets={{ bottom: 0, left: 0, right: 0 }}
        screenLayout={({ children }) => <TabLayer>{children}</TabLayer>}
        screenOptions={{
          headerShown: false,
          sceneStyle: { backgroundColor: colours.page },
          tabBarActiveTintColor: colours.accent,
          tabBarInactiveTintColor: colours.secondary,
          tabBarLabelStyle: { fontFamily: FONTS.system, fontSize: 12, lineHeight: 18 },
          tabBarStyle: { height: 60, backgroundColor: colours.card, borderColor: colours.border },
        }}
      >
        <Tab.Screen
          name="Today"
          component={TodayScreen}
          options={{
            title: t('today'),
            tabBarIcon: ({ focused }) => (
              <Icon name="today" ink={focused ? 'accent' : 'secondary'} />
            ),
          }}
        />
        <Tab.Screen
          name="Library"
          component={LibraryScreen}
          options={{
            title: t('library'),
            tabBarIcon: ({ focused }) => (
              <Icon name="menu-book" ink={focused ? 'accent' : 'secondary'} />
            ),
          }}
        />
      </Tab.Navigator>
      {isMenuOpen && <SideMenu />}
    </>
  );
}

function TabLayer({ children }: { children: ReactNode }): ReactElement {
  return <Layer isShown={useIsFocused()}>{children}</Layer>;
}
