import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';

export function OrderHistorySkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card gap="md">
        <SkeletonBlock width="60%" height={22} />
        <SkeletonBlock width="75%" height={18} />
        <SkeletonBlock height={48} />
        <SkeletonBlock height={48} />
      </Card>
      <Card gap="md">
        <SkeletonBlock width="30%" height={22} />
        <SkeletonBlock height={40} />
        <SkeletonBlock height={18} />
        <SkeletonBlock height={18} />
      </Card>
      <Card gap="md">
        <SkeletonBlock width="30%" height={22} />
        <SkeletonBlock width="55%" height={36} />
        <SkeletonBlock width="45%" height={36} />
      </Card>
    </Skeleton>
  );
}
