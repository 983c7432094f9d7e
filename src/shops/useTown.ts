import type { BranchList, QueryState } from '../api';
import { useBranches, useTowns } from '../store/cachedQueries';
import { useAppSelector } from '../store/hooks';
import { selectTownId } from '../store/selectors';

export function useTownId(): string {
  // The customer's screens mount only after a town has been chosen.
  return useAppSelector(selectTownId) ?? '';
}

/** Undefined until the towns have loaded, and for a town that has been deactivated. */
export function useTownName(): string | undefined {
  const townId = useTownId();
  return useTowns().data?.data.find(town => town.id === townId)?.name;
}

export function useTownBranches(): QueryState<BranchList> {
  return useBranches(useTownId());
}
