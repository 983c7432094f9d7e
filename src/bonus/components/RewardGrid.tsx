import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QueryState, Reward, RewardList } from '../../api';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { GridSkeleton } from '../../components/Skeleton';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { spacing } from '../../theme';
import { RewardCard } from './RewardCard';

interface RewardGridProps {
  query: QueryState<RewardList>;
  pointBalance: number;
  onRedeem: (reward: Reward) => void;
}

export function RewardGrid({
  query,
  pointBalance,
  onRedeem,
}: RewardGridProps): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <QueryContent
      query={query}
      skeleton={
        <GridSkeleton columnCount={2} rowCount={2} tileHeight={212} gap="md" />
      }
    >
      {({ data: rewards }) =>
        rewards.length === 0 ? (
          <Notice tone="primary" icon="gift" message={t('bonus.noRewards')} />
        ) : (
          <Row wrap align="stretch" style={styles.grid}>
            {rewards.map(reward => (
              <View
                key={reward.id}
                style={[styles.cell, isTextLarge && styles.fullWidth]}
              >
                <RewardCard
                  reward={reward}
                  pointBalance={pointBalance}
                  onRedeem={() => onRedeem(reward)}
                />
              </View>
            ))}
          </Row>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.md / 2 },
  cell: { flexDirection: 'row', width: '50%', padding: spacing.md / 2 },
  fullWidth: { width: '100%' },
});
