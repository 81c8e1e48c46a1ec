import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/ui/EmptyState';
import type { StartFailure } from '../../hooks/useStartedStore';
import { spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';

interface StartFailedScreenProps {
  failure: StartFailure;
  onRetry(): void;
}

/** Shown in place of the navigator when the stored data cannot be opened. It needs no store. */
export function StartFailedScreen({
  failure,
  onRetry,
}: StartFailedScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {failure === 'unknownFormat' ? (
        <EmptyState
          icon="update"
          title={t('states.updateTitle')}
          message={t('states.updateMessage')}
        />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
          action={{ label: t('common.tryAgain'), onPress: onRetry }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.page,
  },
}));
