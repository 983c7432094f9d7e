import { useState } from 'react';
import type { RootState } from '../../store/createStore';
import { useAppSelector } from '../../store/hooks';
import {
  selectHasSessionExpired,
  selectProfile,
} from '../../store/slices/sessionSlice';

function selectIsExpiryUnnoticed(state: RootState): boolean {
  return selectHasSessionExpired(state) && !state.settings.hasSkippedSignIn;
}

/** Returns true from the expiry of a staff session until someone signs in or continues as a guest. */
export function useHasStaffSessionExpired(): boolean {
  const role = useAppSelector(state => selectProfile(state)?.role);
  // An expiry removes the profile from the store.
  const [lastRole, setLastRole] = useState(role);
  if (role && role !== lastRole) {
    setLastRole(role);
  }
  return useAppSelector(selectIsExpiryUnnoticed) && lastRole === 'staff';
}
