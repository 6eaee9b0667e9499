import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppearanceProvider } from '@/components/shell/appearance-provider';
import { DeadEnd } from '@/components/shell/dead-end';
import { ErrorBoundary } from '@/components/shell/error-boundary';
import { UnsavedNotice } from '@/components/shell/unsaved-notice';
import { useAppearance } from '@/hooks/use-appearance';
import { LibraryContext } from '@/hooks/use-library';
import { useStartup } from '@/hooks/use-startup';
import { ContentsScreen } from '@/screens/contents-screen';
import { DisplaySettingsScreen } from '@/screens/display-settings-screen';
import { ReaderScreen } from '@/screens/reader-screen';

import { ADDRESSES } from './addresses';
import { Stack } from './stack';
import { Tabs } from './tabs';

void preventAutoHideAsync();

export function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <AppearanceProvider>
        <SafeAreaView style={{ flex: 1 }}>
          <ErrorBoundary>
            <Screens />
          </ErrorBoundary>
          <UnsavedNotice />
        </SafeAreaView>
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}

function Screens(): ReactElement {
  const { t } = useTranslation();
  const { isRtl } = useAppearance();
  const library = useStartup();
  if (!library)
    return <ActivityIndicator aria-label={t('loading')} size="large" style={{ flex: 1 }} />;
  return (
    <LibraryContext value={library}>
      <NavigationContainer
        linking={ADDRESSES}
        direction={isRtl ? 'rtl' : 'ltr'}
        documentTitle={{ formatter: () => t('appName') }}
        onReady={hideSplash}
      >
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Contents" component={ContentsScreen} />
          <Stack.Screen name="Reader" component={ReaderScreen} />
          <Stack.Screen name="DisplaySettings" component={DisplaySettingsScreen} />
          <Stack.Screen name="NotFound" component={DeadEnd} />
        </Stack.Navigator>
      </NavigationContainer>
    </LibraryContext>
  );
}
