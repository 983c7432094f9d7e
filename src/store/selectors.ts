import type { RootState } from './createStore';

/** The town chosen on this phone, or else the one stored in the profile. */
export function selectTownId({
  settings,
  session,
}: RootState): string | undefined {
  return settings.townId ?? session.profile?.townId;
}
