import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';

export function SettlementSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card gap="sm">
        <SkeletonBlock width="45%" height={16} />
        <SkeletonBlock width="60%" height={34} />
        <SkeletonBlock width="30%" height={16} />
      </Card>
      <Card gap="md">
        <SkeletonBlock width="50%" height={22} />
        <SkeletonBlock width="35%" height={36} />
        <SkeletonBlock height={168} />
      </Card>
      <Card gap="md">
        <SkeletonBlock width="70%" height={18} />
        <SkeletonBlock width="55%" height={18} />
      </Card>
    </Skeleton>
  );
}
