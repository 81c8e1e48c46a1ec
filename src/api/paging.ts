/** Building blocks of infinite queries, which the code generator does not produce. */
import type { ApiRequest } from './client';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Cursor = string | null;

export const infiniteQueryOptions = {
  initialPageParam: null as Cursor,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

export function buildPageRequest(
  url: string,
  params: object | void,
  cursor: Cursor,
): ApiRequest {
  return { url, params: { ...params, cursor } };
}
