import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useTaskPagesInfiniteQuery } from '../api/taskPages';
import { useAppSelector } from '../store/hooks';
import { selectTasksByScope } from '../store/taskSelectors';
import type { TaskView } from '../utils/tasks';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedItems } from './usePagedItems';

export type TaskScope = 'owned' | 'following';

export interface TaskFilter {
  scope: TaskScope;
  includeDone: boolean;
  search: string;
}

function normalizeForSearch(text: string): string {
  return text.normalize('NFC').trim().toLowerCase();
}

/** Unfinished tasks come from the snapshot; done tasks are paged from the server on request. */
export function useTaskList({ scope, includeDone, search }: TaskFilter) {
  const scopedTasks = useAppSelector(selectTasksByScope)[scope];
  const debouncedSearch = useDebouncedValue(search.trim());
  const doneQuery = useTaskPagesInfiniteQuery(
    includeDone
      ? { scope, status: 'done', search: debouncedSearch }
      : skipToken,
  );
  const { items: fetchedDoneTasks, loadNextPage } = usePagedItems(doneQuery);

  const tasks = useMemo(() => {
    const searchText = normalizeForSearch(search);
    const matchesSearch = (task: TaskView) =>
      normalizeForSearch(task.title).includes(searchText);
    const workingIds = new Set(scopedTasks.map(task => task.id));
    return {
      workingTasks: searchText
        ? scopedTasks.filter(matchesSearch)
        : scopedTasks,
      doneTasks: fetchedDoneTasks?.filter(task => !workingIds.has(task.id)),
    };
  }, [scopedTasks, fetchedDoneTasks, search]);

  return { ...tasks, doneQuery, loadNextPage };
}
