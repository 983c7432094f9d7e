import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProductionEntry, ProductionList } from '../../../api';
import { Card, CardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Column, Row } from '../../../components/Layout';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import type { RefreshHandler } from '../../../components/useRefreshControl';
import { useFormatters } from '../../../i18n/formatters';
import { spacing } from '../../../theme';
import { buildProductionRows } from '../productionRules';

interface ProductionTotalsProps {
  list: ProductionList;
  onRefresh: RefreshHandler;
}

export function ProductionTotals({
  list,
  onRefresh,
}: ProductionTotalsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <List
      data={buildProductionRows(list)}
      getItemType={row => row.type}
      onRefresh={onRefresh}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<ProductionSummary list={list} />}
      renderItem={({ item: row }) =>
        row.type === 'header' ? (
          <SectionHeader
            title={t(`queue.production.${row.section}`)}
            style={styles.sectionHeader}
          />
        ) : (
          <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            <EntryRow entry={row.entry} />
          </CardSegment>
        )
      }
      emptyState={
        <EmptyState
          illustration="receipt"
          title={t('queue.production.emptyTitle')}
          message={t('queue.production.emptyMessage')}
          action={{
            label: t('common.refresh'),
            icon: 'refresh',
            variant: 'tint',
            onPress: onRefresh,
          }}
        />
      }
    />
  );
}

function ProductionSummary({ list }: { list: ProductionList }): ReactNode {
  const { t } = useTranslation();
  const sumItems = (field: 'qty' | 'openQty'): number =>
    list.items.reduce((sum, entry) => sum + entry[field], 0);
  return (
    <Card>
      <Row wrap gap="sm" justify="space-around">
        <Statistic
          label={t('queue.production.orderCount')}
          value={list.orderCount}
        />
        <Statistic
          label={t('queue.production.totalQty')}
          value={sumItems('qty')}
        />
        <Statistic
          label={t('queue.production.openQty')}
          value={sumItems('openQty')}
        />
      </Row>
    </Card>
  );
}

function Statistic({
  label,
  value,
}: {
  label: string;
  value: number;
}): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <Column accessible align="center">
      <Text variant="title" color="primary">
        {formatNumber(value)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

function EntryRow({ entry }: { entry: ProductionEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isTextLarge = useIsTextLarge();
  return (
    <ListRow
      leading={!isTextLarge && <Thumbnail owner={entry} />}
      title={entry.name}
      subtitle={
        entry.openQty > 0 ? (
          t('queue.production.open', { count: entry.openQty })
        ) : (
          <Text color="success">{t('queue.production.packed')}</Text>
        )
      }
      trailing={
        <Text variant="title" style={styles.qty}>
          {formatNumber(entry.qty)}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  qty: { marginRight: spacing.xs },
});
