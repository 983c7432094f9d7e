import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QueryState, Reward, RewardList } from '../../api';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { QueryContent } from '../../components/QueryContent';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { useStackNavigation } from '../../components/useStackNavigation';
import { spacing } from '../../theme';
import { RewardCard } from './RewardCard';
import { RewardGridSkeleton } from './RewardGridSkeleton';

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
  const navigation = useStackNavigation();
  const isTextLarge = useIsTextLarge();
  return (
    <QueryContent query={query} skeleton={<RewardGridSkeleton />}>
      {({ data: rewards }) =>
        rewards.length === 0 ? (
          <EmptyState
            illustration="storefront"
            title={t('bonus.emptyTitle')}
            message={t('bonus.emptyMessage')}
            action={{
              label: t('orders.list.emptyAction'),
              onPress: () =>
                navigation.navigate('CustomerTabs', { screen: 'Shops' }),
            }}
          />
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
