import type { ReactNode } from 'react';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Skeleton, SkeletonBlock } from '../Skeleton';

const fieldCount = 4;

export function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card gap="lg">
        {Array.from({ length: fieldCount }, (_, index) => (
          <Column key={index} gap="sm">
            <SkeletonBlock width="35%" height={16} />
            <SkeletonBlock height={48} />
          </Column>
        ))}
      </Card>
    </Skeleton>
  );
}
