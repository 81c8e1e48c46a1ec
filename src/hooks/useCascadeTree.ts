import { xor } from 'lodash-es';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { cascadePagesApi } from '../api/cascadePages';
import type { CascadeDetail, CascadeNode } from '../api/generated';
import type { Page } from '../api/paging';
import { useAppSelector } from '../store/hooks';

export type TreeRow = { key: string } & (
  | { type: 'node'; node: CascadeNode; depth: number; isExpanded: boolean }
  | { type: 'loader'; parentId: string }
);

/** The loaded pages of each open level, by parent task ID. */
type PagesByParentId = Record<string, Page<CascadeNode>[] | undefined>;

function flattenLevel(
  levels: PagesByParentId,
  parentId: string,
  depth: number,
): TreeRow[] {
  const pages = levels[parentId];
  const rows = (pages ?? [])
    .flatMap(page => page.items)
    .flatMap((node): TreeRow[] => {
      const isExpanded = node.id in levels;
      const childRows = isExpanded
        ? flattenLevel(levels, node.id, depth + 1)
        : [];
      return [
        { type: 'node', key: node.id, node, depth, isExpanded },
        ...childRows,
      ];
    });
  const isComplete = pages?.at(-1)?.nextCursor === null;
  return isComplete
    ? rows
    : [...rows, { type: 'loader', key: `loader-${parentId}`, parentId }];
}

/** Flattens the open levels into list rows. The caller subscribes to each of `parentIds`. */
export function useCascadeTree(cascade: CascadeDetail | undefined) {
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  // The detail holds the top level's first page, so that level needs a query only when it is longer.
  const parentIds = cascade?.children.nextCursor
    ? [cascade.node.id, ...expandedIds]
    : expandedIds;
  const levels = useAppSelector(
    (state): PagesByParentId =>
      Object.fromEntries(
        parentIds.map(id => [
          id,
          cascadePagesApi.endpoints.childPages.select(id)(state).data?.pages,
        ]),
      ),
    shallowEqual,
  );
  const rows = useMemo(() => {
    if (!cascade) {
      return [];
    }
    const topId = cascade.node.id;
    return flattenLevel(
      { ...levels, [topId]: levels[topId] ?? [cascade.children] },
      topId,
      0,
    );
  }, [cascade, levels]);

  return {
    rows,
    parentIds,
    toggleNode: (taskId: string) => setExpandedIds(ids => xor(ids, [taskId])),
  };
}
