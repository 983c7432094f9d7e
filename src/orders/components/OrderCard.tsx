import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Order, OrderLine } from '../../api';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { spellCode } from '../../components/CodeSquares';
import { Column, Row } from '../../components/Layout';
import { OrderStatusBadge } from '../../components/OrderStatusBadge';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { capitalizeFirstLetter, useFormatters } from '../../i18n/formatters';
import { getUsablePickupCode, isAwaitingHandover } from '../orderState';
import { ReorderButton } from './ReorderButton';

const maxThumbnailCount = 3;

export function OrderCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { formatDayAndTime, formatPrice } = useFormatters();
  const navigation = useStackNavigation();
  const dueTime = formatDayAndTime(order.dueAt);

  function openOrder(): void {
    navigation.navigate('OrderDetail', { orderId: order.id });
  }

  return (
    <Card gap="md" padding="md">
      <Touchable onPress={openOrder}>
        <Column gap="md">
          <Row gap="md">
            <Thumbnail owner={order.branch} fallback="storefront" />
            <Row fill wrap gap="xs">
              <Column style={isTextLarge ? styles.fullWidth : styles.title}>
                <Text variant="label">{order.branch.name}</Text>
                <Text variant="caption" color="textSecondary">
                  {isAwaitingHandover(order)
                    ? `${t(`common.orderMode.${order.mode}`)} ${dueTime}`
                    : capitalizeFirstLetter(dueTime)}
                </Text>
              </Column>
              {order.isFullRefundPending ? (
                <Badge label={t('orders.headline.refunding')} tone="info" />
              ) : (
                <OrderStatusBadge status={order.status} />
              )}
            </Row>
          </Row>
          <Row wrap gap="sm" justify="space-between">
            <LineThumbnails lines={order.lines} />
            <Text variant="label">{formatPrice(order.totalCents)}</Text>
          </Row>
        </Column>
      </Touchable>
      <OrderCardActions order={order} onOpen={openOrder} />
    </Card>
  );
}

function LineThumbnails({ lines }: { lines: OrderLine[] }): ReactNode {
  const hiddenCount = lines.length - maxThumbnailCount;
  return (
    <Row
      role="img"
      aria-label={lines.map(({ name }) => name).join(', ')}
      style={styles.thumbnails}
    >
      {lines.slice(0, maxThumbnailCount).map(line => (
        <Thumbnail key={line.id} owner={line} size={40} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="bodyStrong" color="textSecondary">
          +{hiddenCount}
        </Text>
      )}
    </Row>
  );
}

function OrderCardActions({
  order,
  onOpen,
}: {
  order: Order;
  onOpen: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const code = getUsablePickupCode(order);
  if (code) {
    return (
      <Button
        label={t('orders.list.pickupCode', { code })}
        accessibilityLabel={t('orders.list.pickupCode', {
          code: spellCode(code),
        })}
        size="medium"
        onPress={onOpen}
      />
    );
  }
  if (isAwaitingHandover(order)) {
    return (
      <Button label={t('orders.list.track')} size="medium" onPress={onOpen} />
    );
  }
  return (
    <Row wrap gap="sm">
      <Button
        label={t('orders.list.details')}
        variant="secondary"
        size="medium"
        onPress={onOpen}
        style={styles.action}
      />
      <ReorderButton
        key={order.id}
        order={order}
        label={t('orders.reorder.shortLabel')}
        variant="tint"
        size="medium"
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexBasis: 110 },
  fullWidth: { width: '100%' },
  thumbnails: { gap: 6 },
  action: { flexGrow: 1, minWidth: '45%' },
});
