import type { RootState } from '../store/createStore';
import { selectProfile } from '../store/slices/sessionSlice';

/** Returns the branch of the signed-in staff member, and undefined for any other role. */
export function selectStaffBranchId(state: RootState): string | undefined {
  const profile = selectProfile(state);
  return profile?.role === 'staff' ? profile.branchId : undefined;
}
