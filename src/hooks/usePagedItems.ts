import { useMemo } from 'react';

import type { Page } from '../api/paging';

export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
}

/** `items` is undefined until the first page of the current arguments is known. */
export function usePagedItems<Item>(query: PagedQuery<Item>) {
  const pages = query.currentData?.pages;
  return {
    items: useMemo(() => pages?.flatMap(page => page.items), [pages]),
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}
