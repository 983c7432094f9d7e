import type { BranchList, QueryState } from '../api';
import { useBranches, useTowns } from '../store/cachedQueries';
import { useAppSelector } from '../store/hooks';
import { selectTownId } from '../store/selectors';

/** Undefined until the towns have loaded, and for a town that has been deactivated. */
export function useTownName(): string | undefined {
  const townId = useAppSelector(selectTownId);
  return useTowns().data?.data.find(town => town.id === townId)?.name;
}

export function useTownBranches(): QueryState<BranchList> {
  // The customer's screens mount only after a town has been chosen.
  return useBranches(useAppSelector(selectTownId) ?? '');
}
