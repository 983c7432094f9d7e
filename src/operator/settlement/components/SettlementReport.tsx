import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  Settlement,
  SettlementTotals,
  ShopSettlement,
} from '../../../api';
import { Card, CardSegment } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IconCircle } from '../../../components/IconCircle';
import { Column, Row } from '../../../components/Layout';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useDisclosure } from '../../../components/useDisclosure';
import type { RefreshHandler } from '../../../components/useRefreshControl';
import { useFormatters } from '../../../i18n/formatters';
import { spacing } from '../../../theme';
import { AmountRow } from '../../components/AmountRow';
import { OwedAmounts } from './OwedAmounts';
import { SalesChart } from './SalesChart';
import { ShopSettlementSheet } from './ShopSettlementSheet';

interface SettlementReportProps {
  settlement: Settlement;
  onRefresh: RefreshHandler;
}

export function SettlementReport({
  settlement,
  onRefresh,
}: SettlementReportProps): ReactNode {
  const { t } = useTranslation();
  const shopSheet = useDisclosure<ShopSettlement>();
  const { totals, shops, days } = settlement;

  return (
    <>
      <List
        data={shops}
        keyExtractor={shop => shop.shopId}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <OwedTotalCard totals={totals} />
            {totals.orderCount > 0 && <SalesChart days={days} />}
            <SectionHeader title={t('settlement.owedByShop')} />
          </Column>
        }
        renderItem={({ item: shop, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === shops.length - 1}
          >
            <ListRow
              title={shop.name}
              subtitle={<ShopFigures totals={shop.totals} />}
              onPress={() => shopSheet.open(shop)}
            />
          </CardSegment>
        )}
        ListFooterComponent={<TotalsCards totals={totals} />}
      />
      <ShopSettlementSheet sheet={shopSheet} />
    </>
  );
}

/** Wraps, because the `value` of a `ListRow` would truncate a long amount. */
function ShopFigures({ totals }: { totals: SettlementTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <Row wrap gap="xs" justify="space-between">
      <Text color="textSecondary">
        {t('settlement.orderCount', { count: totals.orderCount })}
      </Text>
      <Text variant="label">{formatPrice(totals.owedCents)}</Text>
    </Row>
  );
}

function OwedTotalCard({ totals }: { totals: SettlementTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <Card accessible>
      <Row gap="md">
        <Column fill gap="xxs">
          <Text variant="bodyStrong" color="textSecondary">
            {t('settlement.owedTotal')}
          </Text>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatPrice(totals.owedCents)}
          </Text>
          <Text color="textSecondary">
            {t('settlement.orderCount', { count: totals.orderCount })}
          </Text>
        </Column>
        <IconCircle icon="wallet-outline" size={48} />
      </Row>
    </Card>
  );
}

function TotalsCards({ totals }: { totals: SettlementTotals }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.footer}>
      <Card gap="sm">
        <SectionHeader title={t('settlement.allShops')} />
        <OwedAmounts totals={totals} />
      </Card>
      <Card gap="sm">
        <SectionHeader title={t('settlement.account')} />
        <AmountRow
          label={t('settlement.captured')}
          cents={totals.capturedCents}
        />
        <AmountRow
          label={t('settlement.refunded')}
          cents={totals.refundedCents}
          isDeduction
        />
        <AmountRow
          label={t('settlement.providerFees')}
          cents={totals.providerFeeCents}
          isDeduction
        />
        <Divider />
        <AmountRow
          label={t('settlement.netReceipts')}
          cents={
            totals.capturedCents -
            totals.refundedCents -
            totals.providerFeeCents
          }
          isTotal
        />
        <AmountRow
          label={t('settlement.includedServiceFees')}
          cents={totals.serviceFeeCents}
        />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
