import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';
import { AlertWarnings } from '../../alerts/AlertWarnings';
import { QueueHeader } from '../components/QueueHeader';
import { QueueOrders } from '../components/QueueOrders';

export function QueueScreen({ branchId }: { branchId: string }): ReactNode {
  return (
    <Screen>
      <QueueHeader branchId={branchId} />
      <AlertWarnings branchId={branchId} />
      <QueueOrders branchId={branchId} />
    </Screen>
  );
}
