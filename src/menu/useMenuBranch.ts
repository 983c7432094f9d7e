import { api, getErrorCode, type Branch, type QueryState } from '../api';
import { useTownId } from '../shops/useTown';
import { useBranch, usePersistedBranches } from '../store/cachedQueries';

/** Uses the town's copy of the branch until its own response arrives, and no copy of a deleted branch. */
export function useMenuBranch(branchId: string): QueryState<Branch> {
  const query = useBranch(branchId);
  // `query.data` can be a persisted copy, with the opening status of an earlier day.
  const { currentData: fetchedBranch } = api.endpoints.getBranch.useQueryState({
    id: branchId,
  });
  const listedBranch = usePersistedBranches(useTownId())?.data.find(
    ({ id }) => id === branchId,
  );
  const isDeleted = getErrorCode(query.error) === 'not_found';
  return {
    ...query,
    data: isDeleted ? undefined : (fetchedBranch ?? listedBranch ?? query.data),
  };
}
