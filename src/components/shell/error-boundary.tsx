import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Tappable } from '@/components/ui/tappable';
import { SPACE } from '@/constants/theme';

type Failure = { error: Error | null };

export class ErrorBoundary extends Component<{ children: ReactNode }, Failure> {
  state: Failure = { error: null };

  static getDerivedStateFromError(error: Error): Failure {
    return { error };
  }

  componentDidCatch(): void {
    hideSplash();
  }

  render(): ReactNode {
    const { error } = this.state;
    return error ? (
      <FailureNotice error={error} onRetry={() => this.setState({ error: null })} />
    ) : (
      this.props.children
    );
  }
}

function FailureNotice({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView role="alert" contentContainerStyle={{ padding: SPACE.section, gap: SPACE.medium }}>
      <AppText role="heading" variant="title">
        {t('failed')}
      </AppText>
      <AppText>{t('failedHint')}</AppText>
      <AppText variant="small" ink="secondary">
        {error.message}
      </AppText>
      <Tappable onPress={onRetry}>
        <AppText variant="strong" ink="accent">
          {t('retry')}
        </AppText>
      </Tappable>
    </ScrollView>
  );
}
