import { loadAsync } from 'expo-font';

import { ICON_FONT } from '@/constants/icons';
import { FONTS } from '@/constants/theme';
import type { Library } from '@/db/library';
import { openContent } from '@/db/open-content';
import { loadUserData } from '@/stores/load-user-data';
import arabicFont from '@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf';
import copticFont from '@expo-google-fonts/noto-sans-coptic/NotoSansCoptic_400Regular.ttf';
import iconFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';

import { useLoaded } from './use-loaded';

let started: Promise<Library> | undefined;

/** The open books, once they, the fonts and the user's data are all there. */
export function useStartup(): Library | undefined {
  return useLoaded('start', () => {
    // A retry after a failure while rendering must not read the stores over unsaved changes.
    started ??= start().catch((error: unknown) => {
      started = undefined;
      throw error;
    });
    return started;
  }).value;
}

async function start(): Promise<Library> {
  const [library] = await Promise.all([
    openContent(),
    loadUserData(),
    loadAsync({ [FONTS.cop]: copticFont, [FONTS.ar]: arabicFont, [ICON_FONT]: iconFont }),
  ]);
  return library;
}
