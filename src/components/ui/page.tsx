import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PAGE_WIDTH, SPACE } from '@/constants/theme';

import { AppText } from './app-text';
import { Toolbar } from './toolbar';

type PageProps = {
  lead: 'menu' | 'back';
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
};

export function Page({ lead, title, actions, children }: PageProps): ReactElement {
  return (
    <>
      <Toolbar lead={lead}>{actions}</Toolbar>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {title ? (
          <AppText role="heading" variant="screenTitle">
            {title}
          </AppText>
        ) : null}
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    padding: SPACE.large,
    paddingTop: SPACE.hair,
    gap: SPACE.medium,
  },
});
