import { api, getErrorCode, type Branch, type QueryState } from '../api';
import { useTownId } from '../shops/useTown';
import { useBranch, usePersistedBranches } from '../store/cachedQueries';

/** Uses the town's copy of the branch until its own response arrives, and no copy of a deleted or deactivated branch. */
export function useMenuBranch(branchId: string): QueryState<Branch> {
  const query = useBranch(branchId);
  // `query.data` can be a persisted copy, with the opening status of an earlier day.
  const { currentData: fetchedBranch } = api.endpoints.getBranch.useQueryState({
    id: branchId,
  });
  const listedBranch = usePersistedBranches(useTownId())?.data.find(
    ({ id }) => id === branchId,
  );
  const errorCode = getErrorCode(query.error);
  const isUnavailable =
    errorCode === 'not_found' || errorCode === 'branch_inactive';
  return {
    ...query,
    data: isUnavailable
      ? undefined
      : (fetchedBranch ?? listedBranch ?? query.data),
  };
}
