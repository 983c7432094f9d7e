import type { ReactNode } from 'react';
import { useGetProfileQuery } from '../../api';
import { GradientHeader } from '../../components/GradientHeader';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';

/** Shown when the keychain holds a session but no profile is stored, as after a reinstall. */
export function LoadingProfileScreen(): ReactNode {
  return (
    <Screen>
      <GradientHeader title="Frischweg" />
      <QueryContent query={useGetProfileQuery()}>{() => null}</QueryContent>
    </Screen>
  );
}
