import type { ReactNode } from 'react';
import type { QueryState } from '../api';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even when stale; without data, its error or a skeleton. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? <ErrorState query={query} /> : skeleton;
}
