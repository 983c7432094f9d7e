import type { RequestError } from './apiError';

/** The part of a query hook's result that a screen needs to show its states. */
export interface QueryState<Data> {
  data?: Data;
  error?: RequestError;
  isFetching: boolean;
  refetch: () => PromiseLike<unknown>;
}

export interface PagedQueryState<Entry> extends QueryState<{
  pages: { data: Entry[] }[];
}> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}
