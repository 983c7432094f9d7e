import { getErrorCode, type Branch, type QueryState } from '../api';
import { useTownId } from '../shops/useTown';
import { useBranch, usePersistedBranches } from '../store/cachedQueries';

/** Uses the town's copy of the branch until its own response arrives, and no copy of a deleted branch. */
export function useMenuBranch(branchId: string): QueryState<Branch> {
  const query = useBranch(branchId);
  const listedBranch = usePersistedBranches(useTownId())?.data.find(
    ({ id }) => id === branchId,
  );
  const isDeleted = getErrorCode(query.error) === 'not_found';
  return {
    ...query,
    data: isDeleted ? undefined : (query.data ?? listedBranch),
  };
}
