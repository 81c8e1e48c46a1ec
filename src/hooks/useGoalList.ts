import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useGoalPagesInfiniteQuery } from '../api/goalPages';
import { selectOwnGoals } from '../store/goalSelectors';
import { useAppSelector } from '../store/hooks';
import { omitNestedGoals } from '../utils/goals';
import { filterBySearch } from '../utils/search';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedItems } from './usePagedItems';
import { useSnapshot } from './useSnapshot';

export const GOAL_SCOPES = ['mine', 'team', 'public'] as const;
export type GoalScope = (typeof GOAL_SCOPES)[number];

/** Returns a query for a PagedList. Own goals come from the snapshot; others are paged. */
export function useGoalList(scope: GoalScope, search: string) {
  const isMine = scope === 'mine';
  const snapshotQuery = useSnapshot();
  const ownGoals = useAppSelector(selectOwnGoals);
  const debouncedSearch = useDebouncedValue(search.trim());
  const pagedQuery = useGoalPagesInfiniteQuery(
    isMine ? skipToken : { scope, search: debouncedSearch },
  );
  const { items: pagedGoals } = usePagedItems(pagedQuery);
  const hasSnapshot = snapshotQuery.data !== undefined;

  const currentData = useMemo(() => {
    const matchingOwnGoals = hasSnapshot
      ? filterBySearch(ownGoals, search, goal => goal.name)
      : undefined;
    const goals = isMine ? matchingOwnGoals : pagedGoals;
    return (
      goals && { pages: [{ items: omitNestedGoals(goals), nextCursor: null }] }
    );
  }, [isMine, hasSnapshot, ownGoals, pagedGoals, search]);

  const { error, isFetching, refetch } = isMine ? snapshotQuery : pagedQuery;
  return {
    currentData,
    error,
    isFetching,
    refetch,
    hasNextPage: !isMine && pagedQuery.hasNextPage,
    fetchNextPage: pagedQuery.fetchNextPage,
  };
}
