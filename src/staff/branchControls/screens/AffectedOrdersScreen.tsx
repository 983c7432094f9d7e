import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListAffectedOrdersQuery } from '../../../api';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { spacing } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import { OrderCardList } from '../../queue/components/OrderCardList';
import { OrderCardSkeleton } from '../../queue/components/OrderCardSkeleton';
import { listConflictTexts } from '../listConflictTexts';

export function AffectedOrdersScreen({
  route,
}: ScreenProps<'AffectedOrders'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useListAffectedOrdersQuery({ id: route.params.branchId });
  return (
    <Screen>
      <ScreenHeader title={t('branchControls.affected.title')} />
      <QueryContent query={query} skeleton={<OrderCardSkeleton />}>
        {({ data: entries }) => (
          <OrderCardList
            orders={entries.map(entry => entry.order)}
            warningsByOrderId={Object.fromEntries(
              entries.map(entry => [entry.order.id, listConflictTexts(entry)]),
            )}
            onRefresh={query.refetch}
            ListHeaderComponent={
              <Text color="textSecondary" style={styles.hint}>
                {t('branchControls.affected.hint')}
              </Text>
            }
            emptyState={
              <EmptyState
                illustration="paper-bag"
                title={t('branchControls.affected.emptyTitle')}
                message={t('branchControls.affected.emptyMessage')}
                action={{
                  label: t('common.done'),
                  onPress: navigation.goBack,
                }}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
