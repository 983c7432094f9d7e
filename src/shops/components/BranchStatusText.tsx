import type { ReactNode } from 'react';
import type { Branch } from '../../api';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { useBranchStatus } from '../useBranchStatus';

interface BranchStatusTextProps {
  branch: Branch;
  hasPickupHint?: boolean;
}

export function BranchStatusText({
  branch,
  hasPickupHint,
}: BranchStatusTextProps): ReactNode {
  const { label, tone, pickupHint } = useBranchStatus(branch);
  const separator = useIsTextLarge() ? '\n' : ' · ';
  return (
    <Text color="textSecondary">
      <Text variant="bodyStrong" color={tone}>
        {label}
      </Text>
      {hasPickupHint && separator + pickupHint}
    </Text>
  );
}
