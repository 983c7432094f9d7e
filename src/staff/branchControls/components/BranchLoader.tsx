import type { ReactNode } from 'react';
import type { Branch, QueryState } from '../../../api';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ListSkeleton } from '../../../components/Skeleton';
import { useBranch } from '../../../store/cachedQueries';

interface BranchLoaderProps {
  branchId: string;
  title: string;
  children: (branch: Branch, query: QueryState<Branch>) => ReactNode;
}

/** Shows a loading or error screen until the branch is known, and then the screen of `children`. */
export function BranchLoader({
  branchId,
  title,
  children,
}: BranchLoaderProps): ReactNode {
  const query = useBranch(branchId);
  if (query.data) {
    return children(query.data, query);
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      {query.error ? <ErrorState query={query} /> : <ListSkeleton />}
    </Screen>
  );
}
