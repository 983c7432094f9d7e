import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';

const cardCount = 4;

export function OrderCardSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} gap="md">
          <Row justify="space-between">
            <SkeletonBlock width="45%" height={26} />
            <SkeletonBlock width={72} height={24} />
          </Row>
          <SkeletonBlock width="70%" height={16} />
          <SkeletonBlock width="55%" height={16} />
          <SkeletonBlock height={52} />
        </Card>
      ))}
    </Skeleton>
  );
}
