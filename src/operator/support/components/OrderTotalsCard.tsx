import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderLine, StaffOrder } from '../../../api';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { useFormatters } from '../../../i18n/formatters';
import { formatComponentNames } from '../../../staff/queue/orderText';
import { AmountRow } from '../../components/AmountRow';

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
  const { formatPrice } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const details = [
    formatComponentNames(line),
    line.note && t('operator.quote', { text: line.note }),
    line.refundedQty > 0 &&
      t('queue.card.refundedQty', { count: line.refundedQty }),
  ].filter(Boolean);
  return (
    <Row accessible gap="md">
      {!isTextLarge && <Thumbnail owner={line} size={40} />}
      <Column fill>
        <Text variant="bodyStrong">{`${line.qty} × ${line.name}`}</Text>
        {details.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {details.join(' · ')}
          </Text>
        )}
      </Column>
      <Text>{formatPrice(line.qty * line.unitCents)}</Text>
    </Row>
  );
}
