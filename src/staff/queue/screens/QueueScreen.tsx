import type { ReactNode } from 'react';
import { GradientHeader } from '../../../components/GradientHeader';
import { Screen } from '../../../components/Screen';
import { useBranch } from '../../../store/cachedQueries';

export function QueueScreen({ branchId }: { branchId: string }): ReactNode {
  return (
    <Screen>
      <GradientHeader title={useBranch(branchId).data?.name} />
    </Screen>
  );
}
