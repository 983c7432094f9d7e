import type { ReactNode } from 'react';
import type { Branch } from '../../api';
import { Text } from '../../components/Text';
import { useBranchStatus } from '../useBranchStatus';

export function BranchStatusText({ branch }: { branch: Branch }): ReactNode {
  const { label, tone, pickupHint } = useBranchStatus(branch);
  return (
    <Text color="textSecondary">
      <Text variant="bodyStrong" color={tone}>
        {label}
      </Text>
      {tone === 'success' && ` · ${pickupHint}`}
    </Text>
  );
}
