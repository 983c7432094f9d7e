import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { api, usePointEntriesInfiniteQuery } from '../../api';
import { CardSegment } from '../../components/Card';
import { Column } from '../../components/Layout';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StatusBarBackdrop } from '../../components/StatusBarBackdrop';
import { useDisclosure } from '../../components/useDisclosure';
import { usePagination } from '../../components/usePagination';
import { useRewards, useVouchers } from '../../store/cachedQueries';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme';
import { BonusHeader } from '../components/BonusHeader';
import { LedgerPlaceholder } from '../components/LedgerPlaceholder';
import { PointEntryRow } from '../components/PointEntryRow';
import { RewardGrid } from '../components/RewardGrid';
import {
  RewardSheet,
  type RewardSheetContent,
} from '../components/RewardSheet';
import { VoucherCard } from '../components/VoucherCard';

export function BonusScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const rewardsQuery = useRewards();
  const vouchersQuery = useVouchers();
  const ledgerQuery = usePointEntriesInfiniteQuery(undefined, {
    skip: !profile,
  });
  const { entries, listProps } = usePagination(ledgerQuery);
  const sheet = useDisclosure<RewardSheetContent>();
  const pointBalance = profile?.pointBalance ?? 0;

  function refreshBonus(): PromiseLike<unknown> {
    dispatch(api.util.invalidateTags(['Profile', 'Bonus']));
    return rewardsQuery.refetch();
  }

  const header = (
    <Column gap="md" style={styles.sections}>
      <View style={styles.header}>
        <BonusHeader
          profile={profile}
          rewards={rewardsQuery.data?.data ?? []}
        />
      </View>
      {!vouchersQuery.data && vouchersQuery.error !== undefined && (
        <Notice
          tone="neutral"
          message={t('bonus.vouchersUnavailable')}
          action={{ label: t('common.retry'), onPress: vouchersQuery.refetch }}
        />
      )}
      {vouchersQuery.data?.data.map(voucher => (
        <VoucherCard
          key={voucher.id}
          voucher={voucher}
          onPress={() => sheet.open({ step: 'voucher', voucher })}
        />
      ))}
      <SectionHeader title={t('bonus.rewards')} />
      <RewardGrid
        query={rewardsQuery}
        pointBalance={pointBalance}
        onRedeem={reward =>
          sheet.open({
            step: 'confirm',
            reward,
            remainingPoints: pointBalance - reward.pointCost,
          })
        }
      />
      {profile && <SectionHeader title={t('bonus.ledger')} />}
      {profile && entries.length === 0 && (
        <LedgerPlaceholder query={ledgerQuery} />
      )}
    </Column>
  );

  return (
    <Screen>
      <List
        {...listProps}
        data={entries}
        keyExtractor={entry => entry.id}
        onRefresh={refreshBonus}
        ListHeaderComponent={header}
        renderItem={({ item: entry, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          >
            <PointEntryRow entry={entry} />
          </CardSegment>
        )}
      />
      <StatusBarBackdrop />
      <RewardSheet sheet={sheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingBottom: spacing.md },
  header: { margin: -spacing.lg, marginBottom: spacing.xs },
});
