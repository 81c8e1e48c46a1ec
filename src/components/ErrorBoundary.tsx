import { t } from 'i18next';
import { Component, type ContextType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ServicesContext } from '../context/ServicesContext';
import { spacing } from '../theme/theme';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';

interface ErrorBoundaryProps {
  children: ReactNode;
  onGoBack?(): void;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  static contextType = ServicesContext;
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    (
      this.context as ContextType<typeof ServicesContext>
    )?.crashReporter.reportError(error);
  }

  render() {
    const { children, onGoBack } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return (
      <View style={styles.fallback}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
          action={{
            label: t('common.tryAgain'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
        {onGoBack && (
          <Button
            variant="link"
            label={t('common.goBack')}
            onPress={onGoBack}
          />
        )}
      </View>
    );
  }
}

const styles = StyleSheet.create({
  fallback: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
