import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useChildPagesInfiniteQuery } from '../../api/cascadePages';
import { Button } from '../ui/Button';
import { rowStyle } from '../ui/ListRow';
import { RowContent } from '../ui/RowContent';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Keeps one open level loaded and current, also while its rows are scrolled out of view. */
export function LevelSubscription({ parentId }: { parentId: string }) {
  useChildPagesInfiniteQuery(parentId);
  return null;
}

/** The last row of an incomplete level. It requests the next page when it scrolls into view. */
export function LevelLoader({ parentId }: { parentId: string }) {
  const { t } = useTranslation();
  const { hasNextPage, isFetching, isError, fetchNextPage, refetch } =
    useChildPagesInfiniteQuery(parentId, {
      refetchOnMountOrArgChange: false,
    });
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  if (!isError || isFetching) {
    return (
      <Row justify="center" style={rowStyle}>
        <ActivityIndicator aria-label={t('common.loading')} />
      </Row>
    );
  }
  return (
    <Row style={rowStyle}>
      <RowContent
        aside={
          <Button
            variant="link"
            label={t('common.tryAgain')}
            onPress={refetch}
          />
        }
      >
        <Text color="textSecondary">{t('cascades.loadLevelFailed')}</Text>
      </RowContent>
    </Row>
  );
}
