import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StaffOrder } from '../../../api';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { OrderStatusBadge } from '../../../components/OrderStatusBadge';
import { Text } from '../../../components/Text';
import { useNow } from '../../../components/useNow';
import { countDaysFromNow } from '../../../i18n/berlinTime';
import { useFormatters } from '../../../i18n/formatters';
import { isOpenOrder } from '../../../orders/orderState';
import { spacing } from '../../../theme';
import { listSecondaryActions } from '../orderActions';
import {
  formatCustomerName,
  formatMinutesUntil,
  formatOrderNumber,
} from '../orderText';
import { isUnanswered } from '../queueRules';

interface OrderCardHeaderProps {
  order: StaffOrder;
  onShowMore: (order: StaffOrder) => void;
}

export function OrderCardHeader({
  order,
  onShowMore,
}: OrderCardHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <Column gap="xxs">
      <Row align="flex-start">
        <Row fill wrap justify="space-between" style={styles.wrappingRow}>
          <Row wrap align="baseline" style={styles.wrappingRow}>
            <Text variant="title" color={order.isOverdue ? 'danger' : 'text'}>
              {formatTime(order.dueAt)}
            </Text>
            <Text variant="heading" role="heading" color="primaryText">
              {formatOrderNumber(order)}
            </Text>
          </Row>
          {isUnanswered(order) ? (
            <Badge
              label={t('queue.card.new')}
              tone="warning"
              icon="notifications"
            />
          ) : (
            <OrderStatusBadge status={order.status} />
          )}
        </Row>
        {listSecondaryActions(order).length > 0 && (
          <IconButton
            icon="ellipsis-vertical"
            variant="subtle"
            label={t('queue.card.more', { number: order.orderNumber })}
            onPress={() => onShowMore(order)}
            style={styles.moreButton}
          />
        )}
      </Row>
      <Row wrap justify="space-between" style={styles.wrappingRow}>
        <Text variant="label" style={styles.name}>
          {formatCustomerName(order)}
        </Text>
        <DueText order={order} />
      </Row>
    </Column>
  );
}

/** A component of its own, so that a clock tick renders only this text. */
function DueText({ order }: { order: StaffOrder }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const nowMs = useNow();
  const minutesText = isOpenOrder(order)
    ? formatMinutesUntil(order.dueAt, nowMs)
    : undefined;
  const text = `${t(`common.orderMode.${order.mode}`)} · ${minutesText ?? formatDay(order.dueAt)}`;
  // The large due time alone would be read as a time of today.
  if (countDaysFromNow(order.dueAt, nowMs) > 0) {
    return <Badge tone="primary" icon="calendar" label={text} />;
  }
  return <Text color="textSecondary">{text}</Text>;
}

const styles = StyleSheet.create({
  wrappingRow: { flexShrink: 1, columnGap: spacing.sm },
  name: { flexShrink: 1 },
  moreButton: { marginVertical: -7, marginRight: -spacing.md },
});
