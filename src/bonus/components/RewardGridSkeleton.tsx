import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardStyles } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { minTouchSize, spacing } from '../../theme';
import { rewardImageHeight } from './RewardCard';

const rowCount = 2;

export function RewardGridSkeleton(): ReactNode {
  return (
    <View style={styles.grid}>
      <Skeleton>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <Row key={rowIndex} gap="md">
            <RewardCardSkeleton />
            <RewardCardSkeleton />
          </Row>
        ))}
      </Skeleton>
    </View>
  );
}

function RewardCardSkeleton(): ReactNode {
  return (
    <Column fill style={[cardStyles.card, styles.card]}>
      <SkeletonBlock height={rewardImageHeight} radius={0} />
      <Column gap="sm" padding="md">
        <SkeletonBlock width="75%" height={16} />
        <SkeletonBlock width="45%" height={12} />
        <SkeletonBlock height={minTouchSize} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.lg },
  card: { overflow: 'hidden' },
});
