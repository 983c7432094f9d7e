import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order, OrderLine } from '../../api';
import { LineSummary } from '../../cart/components/LineSummary';
import { SummaryRow } from '../../cart/components/SummaryRow';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { useFormatters } from '../../i18n/formatters';

export function OrderSummary({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <Card gap="sm">
      <Column gap="md">
        {order.lines.map(line => (
          <OrderLineRow key={line.id} line={line} />
        ))}
        <Divider />
      </Column>
      <SummaryRow
        label={t('cart.summary.fee')}
        value={formatPrice(order.feeCents)}
      />
      <SummaryRow
        isTotal
        label={
          order.paymentMethod
            ? t(`orders.detail.paidWith.${order.paymentMethod}`)
            : t('cart.summary.total')
        }
        value={formatPrice(order.totalCents)}
      />
      {order.refundedCents > 0 && (
        <SummaryRow
          label={t('orders.detail.refunded')}
          value={`−\u00a0${formatPrice(order.refundedCents)}`}
        />
      )}
      {order.pointsExpected > 0 && !order.isFullRefundPending && (
        <SummaryRow
          label={t(`orders.detail.pointsExpected.${order.mode}`)}
          value={`+\u00a0${order.pointsExpected}`}
        />
      )}
      {order.pointsAwarded > 0 && (
        <SummaryRow
          label={t('orders.detail.pointsAwarded')}
          value={`+\u00a0${order.pointsAwarded}`}
        />
      )}
    </Card>
  );
}

function OrderLineRow({ line }: { line: OrderLine }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isFullyRefunded = line.refundedQty === line.qty;
  return (
    <Row gap="md">
      <Thumbnail owner={line} size={40} isDimmed={isFullyRefunded} />
      <LineSummary
        title={`${line.qty} × ${line.name}`}
        price={formatPrice(line.qty * line.unitCents)}
        components={line.components}
        note={line.note}
        isDimmed={isFullyRefunded}
      >
        {line.refundedQty > 0 && (
          <Text variant="captionStrong" color="info">
            {t('orders.detail.refundedUnits', { count: line.refundedQty })}
          </Text>
        )}
      </LineSummary>
    </Row>
  );
}
