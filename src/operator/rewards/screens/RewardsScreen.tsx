import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAllRewardsQuery, type Reward } from '../../../api';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { RecordList } from '../../../components/RecordList';
import { Screen } from '../../../components/Screen';
import { Thumbnail } from '../../../components/Thumbnail';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { matchesSearch } from '../../../i18n/search';
import { OperatorHeader } from '../../components/OperatorHeader';
import { ActiveBadge, RowDetails } from '../../components/RowDetails';
import { useRefetchOnFocus } from '../../useRefetchOnFocus';

export function RewardsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const rewardsQuery = useListAllRewardsQuery();
  useRefetchOnFocus(rewardsQuery);
  const [search, setSearch] = useState('');

  return (
    <Screen>
      <OperatorHeader
        title={t('common.tabs.rewards')}
        searchPlaceholder={t('operator.reward.search')}
        search={search}
        onSearchChange={setSearch}
      />
      <QueryContent query={rewardsQuery}>
        {({ data: rewards }) => (
          <RecordList
            sections={[
              {
                id: 'rewards',
                entries: rewards.filter(({ name, description }) =>
                  matchesSearch(search, name, description),
                ),
              },
            ]}
            search={search}
            onClearSearch={() => setSearch('')}
            renderRow={reward => <RewardRow reward={reward} />}
            onRefresh={rewardsQuery.refetch}
            addAction={{
              label: t('operator.reward.label'),
              accessibilityLabel: t('operator.reward.newTitle'),
              onPress: () => navigation.navigate('RewardForm', {}),
            }}
            emptyState={{
              illustration: 'gift-box',
              title: t('operator.reward.emptyTitle'),
              message: t('operator.reward.emptyMessage'),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function RewardRow({ reward }: { reward: Reward }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isTextLarge = useIsTextLarge();
  const { name, pointCost, stock, active } = reward;
  return (
    <ListRow
      title={name}
      leading={
        !isTextLarge && (
          <Thumbnail
            owner={reward}
            fallback="gift-box"
            isDimmed={!active}
            size={52}
          />
        )
      }
      subtitle={
        <RowDetails
          text={stock ? t('operator.reward.stockCount', { stock }) : undefined}
        >
          <Badge
            tone="primary"
            label={t('common.pointCount', { count: pointCost })}
          />
          {!active && <ActiveBadge isActive={false} />}
          {stock === 0 && (
            <Badge tone="warning" label={t('operator.reward.outOfStock')} />
          )}
        </RowDetails>
      }
      onPress={() => navigation.navigate('RewardForm', { rewardId: reward.id })}
    />
  );
}
