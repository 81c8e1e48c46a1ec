import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFound } from '../../api/errors';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryStateProps<Data> {
  query: QueryStatus;
  data: Data | undefined;
  /** Names what failed: "Couldn't load your tasks". */
  errorTitle: string;
  skeleton?: ReactNode;
  children?(data: Data): ReactNode;
}

/** Renders the loading, error and deleted states of a query. Cached data survives an error. */
export function QueryState<Data>({
  query,
  data,
  errorTitle,
  skeleton = <Skeleton />,
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const hasFailed = Boolean(query.error) && !query.isFetching;
  const retryAction = {
    label: t('common.tryAgain'),
    onPress: () => query.refetch(),
  };

  if (isNotFound(query.error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('states.goneTitle')}
        message={t('states.goneMessage')}
        action={{ label: t('common.goBack'), onPress: navigation.goBack }}
      />
    );
  }
  if (data !== undefined) {
    return (
      <>
        {hasFailed && isOnline && (
          <Notice
            tone="warning"
            message={t('states.staleMessage')}
            action={retryAction}
          />
        )}
        {children?.(data)}
      </>
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        title={errorTitle}
        message={t('states.errorMessage')}
        action={retryAction}
      />
    );
  }
  return skeleton;
}
