import { useTranslation } from 'react-i18next';

import { isNotFound } from '../../api/errors';
import { useGetCascadeQuery } from '../../api/generated';
import { CascadeMenu } from '../../components/cascades/CascadeMenu';
import { CascadeSummary } from '../../components/cascades/CascadeSummary';
import {
  LevelLoader,
  LevelSubscription,
} from '../../components/cascades/LevelLoader';
import { NodeRow } from '../../components/cascades/NodeRow';
import { ListCardItem } from '../../components/ui/Card';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScreenList } from '../../components/ui/ScreenList';
import { Skeleton } from '../../components/ui/Skeleton';
import { Column } from '../../components/ui/Stack';
import { type TreeRow, useCascadeTree } from '../../hooks/useCascadeTree';
import type { ScreenProps } from '../../navigation/routes';

/** A node at this depth opens as its own screen, because more indentation leaves no room for names. */
const MAX_DEPTH = 2;

export function CascadeDetailScreen({
  route,
  navigation,
}: ScreenProps<'CascadeDetail'>) {
  const { t } = useTranslation();
  const { cascadeId, taskId } = route.params;
  const query = useGetCascadeQuery({ cascadeId, taskId });
  const cascade = isNotFound(query.error) ? undefined : query.currentData;
  const { rows, parentIds, toggleNode } = useCascadeTree(cascade);

  function renderRow(row: TreeRow) {
    if (row.type === 'loader') {
      return <LevelLoader key={row.key} parentId={row.parentId} />;
    }
    const { node, depth, isExpanded } = row;
    return (
      <NodeRow
        node={node}
        depth={depth}
        isExpanded={isExpanded}
        onToggle={() =>
          depth < MAX_DEPTH
            ? toggleNode(node.id)
            : navigation.push('CascadeDetail', { cascadeId, taskId: node.id })
        }
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('cascades.detailTitle')}>
          {cascade?.permissions.canWithdraw && (
            <CascadeMenu cascade={cascade} />
          )}
        </ScreenHeader>
      }
    >
      {parentIds.map(parentId => (
        <LevelSubscription key={parentId} parentId={parentId} />
      ))}
      <ScreenList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={({ item, index }) => (
          <ListCardItem
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          >
            {renderRow(item)}
          </ListCardItem>
        )}
        ListHeaderComponent={
          <Column gap="md">
            <QueryState
              query={query}
              data={cascade}
              errorTitle={t('cascades.loadOneFailed')}
              skeleton={<Skeleton hasTitle rowCount={5} />}
            >
              {loadedCascade => <CascadeSummary cascade={loadedCascade} />}
            </QueryState>
          </Column>
        }
      />
    </Screen>
  );
}
