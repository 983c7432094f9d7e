import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderHistory, OrderLine, StaffOrder } from '../../../api';
import { Card, RowCard } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { openLink } from '../../../components/openLink';
import { OrderStatusBadge } from '../../../components/OrderStatusBadge';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { useFormatters } from '../../../i18n/formatters';
import { DeliveryAddress } from '../../../staff/queue/components/DeliveryAddress';
import { formatComponentNames } from '../../../staff/queue/orderText';
import { AmountRow } from '../../components/AmountRow';
import { RowDetails } from '../../components/RowDetails';
import { formatSupportTitle, getDisplayStatus } from '../supportText';

export function OrderOverviewCard({
  history,
}: {
  history: OrderHistory;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const navigation = useStackNavigation();
  const { order, branch, customerEmail } = history;
  return (
    <RowCard>
      <Column gap="sm" padding="lg">
        <SectionHeader title={formatSupportTitle(order)} />
        <RowDetails
          text={`${t(`common.orderMode.${order.mode}`)} · ${formatDayAndTime(order.dueAt)}`}
        >
          <OrderStatusBadge status={getDisplayStatus(order)} />
        </RowDetails>
        {order.addressSnapshot && (
          <DeliveryAddress address={order.addressSnapshot} />
        )}
      </Column>
      <ListRow
        title={branch.name}
        subtitle={branch.street}
        leading={<Thumbnail owner={branch} fallback="storefront" size={40} />}
        onPress={() =>
          navigation.navigate('BranchDetail', { branchId: order.branchId })
        }
      />
      {customerEmail !== undefined && (
        <ListRow
          icon="mail-outline"
          title={t('support.writeMail')}
          subtitle={customerEmail}
          onPress={() =>
            openLink(
              `mailto:${customerEmail.split('@').map(encodeURIComponent).join('@')}`,
            )
          }
        />
      )}
    </RowCard>
  );
}

export function OrderTotalsCard({ order }: { order: StaffOrder }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <SectionHeader title={t('support.lines')} />
      {order.lines.map(line => (
        <OrderLineRow key={line.id} line={line} />
      ))}
      <AmountRow label={t('support.fee')} cents={order.feeCents} />
      <Divider />
      <AmountRow label={t('support.total')} cents={order.totalCents} isTotal />
      {order.refundedCents > 0 && (
        <AmountRow
          label={t('common.orderStatus.refunded')}
          cents={order.refundedCents}
          isDeduction
        />
      )}
    </Card>
  );
}

function OrderLineRow({ line }: { line: OrderLine }): ReactNode {
  const { t } = useTranslation();
  const details = [
    formatComponentNames(line),
    line.note && t('operator.quote', { text: line.note }),
    line.refundedQty > 0 &&
      t('queue.card.refundedQty', { count: line.refundedQty }),
  ].filter(Boolean);
  return (
    <Column>
      <AmountRow
        label={`${line.qty} × ${line.name}`}
        cents={line.qty * line.unitCents}
      />
      {details.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {details.join(' · ')}
        </Text>
      )}
    </Column>
  );
}
