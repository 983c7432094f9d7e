import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StaffOrder } from '../../../api';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { colors } from '../../../theme';
import type { OrderCardHandlers } from '../orderActions';
import { formatOrderNumber } from '../orderText';
import { countRemainingUnits, isPacked, isUnanswered } from '../queueRules';
import { DeliveryAddress } from './DeliveryAddress';
import { OrderCardActions } from './OrderCardActions';
import { OrderCardHeader } from './OrderCardHeader';
import { OrderLineText } from './OrderLineText';

interface OrderCardProps {
  order: StaffOrder;
  warnings?: string[];
  handlers: OrderCardHandlers;
}

/** Compares by value, because a refetch creates new objects for all orders after a removed one. */
function arePropsEqual(
  previous: OrderCardProps,
  next: OrderCardProps,
): boolean {
  return copyWithStructuralSharing(previous, next) === previous;
}

export const OrderCard = memo(function OrderCard({
  order,
  warnings = [],
  handlers,
}: OrderCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card
      role="group"
      aria-label={formatOrderNumber(order)}
      padding="md"
      style={[
        styles.card,
        isUnanswered(order) && styles.unanswered,
        order.isOverdue && styles.overdue,
      ]}
    >
      <OrderCardHeader order={order} onShowMore={handlers.onShowMore} />
      <Divider />
      {order.isOverdue && (
        <Notice tone="danger" icon="alarm" message={t('queue.card.overdue')} />
      )}
      {order.isRefundPending && (
        <Notice tone="info" message={t('queue.card.refundPending')} />
      )}
      {warnings.map(warning => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {isPacked(order) ? (
        <Text variant="bodyLarge">
          {t('queue.card.packed', { count: countRemainingUnits(order) })}
        </Text>
      ) : (
        <Column gap="xs">
          {/* Index keys let a recycled card reuse its rows. */}
          {order.lines.map((line, index) => (
            <OrderLineText key={index} line={line} />
          ))}
        </Column>
      )}
      {order.addressSnapshot && (
        <DeliveryAddress address={order.addressSnapshot} />
      )}
      <OrderCardActions
        order={order}
        hasWarnings={warnings.length > 0}
        handlers={handlers}
      />
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 10, borderWidth: 2, borderColor: colors.surface },
  unanswered: { borderColor: colors.primary },
  overdue: { borderColor: colors.danger },
});
