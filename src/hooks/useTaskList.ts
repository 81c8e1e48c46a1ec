import { skipToken } from '@reduxjs/toolkit/query';
import { isEqual } from 'lodash-es';
import { shallowEqual } from 'react-redux';

import { useTaskPagesInfiniteQuery } from '../api/taskPages';
import { useAppSelector } from '../store/hooks';
import {
  selectTaskIdsByDueGroup,
  selectWorkingTask,
} from '../store/taskSelectors';
import type { TaskFilter } from '../utils/tasks';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedItems } from './usePagedItems';

/**
 * Unfinished tasks come from the snapshot, as IDs, so that a change to one of them does not
 * re-render the list. Done tasks are paged from the server on request.
 */
export function useTaskList(filter: TaskFilter) {
  const taskIdsByGroup = useAppSelector(
    state => selectTaskIdsByDueGroup(state, filter),
    isEqual,
  );
  const search = useDebouncedValue(filter.search.trim());
  const doneQuery = useTaskPagesInfiniteQuery(
    filter.includeDone
      ? { scope: filter.scope, status: 'done', search }
      : skipToken,
  );
  const { items, loadNextPage } = usePagedItems(doneQuery);
  const doneTasks = useAppSelector(
    state => items?.filter(task => !selectWorkingTask(state, task.id)),
    shallowEqual,
  );
  return { taskIdsByGroup, doneTasks, doneQuery, loadNextPage };
}
