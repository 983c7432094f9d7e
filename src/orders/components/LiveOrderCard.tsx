import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import type { Order } from '../../api';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../components/useNow';
import { useStackNavigation } from '../../components/useStackNavigation';
import { countDaysFromNow } from '../../i18n/berlinTime';
import { useFormatters } from '../../i18n/formatters';
import { useOpenOrders } from '../../store/cachedQueries';
import { colors, durationsMs, radii, shadows, spacing } from '../../theme';
import { getDisplayStatus, isAwaitingHandover } from '../orderState';

/** The `bottomClearance` of a list that lies under the card. */
export const liveOrderCardClearance = 72;

/** Larger text would be truncated, and would exceed `liveOrderCardClearance`. */
const maxTextScale = 1.3;

/** Shows the next open order, if any, over the bottom edge of its parent. */
export function LiveOrderCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const nowMs = useNow();
  const orders = useOpenOrders().data?.data ?? [];
  const order = orders.find(isAwaitingHandover) ?? orders[0];
  if (!order) {
    return null;
  }
  return (
    <Animated.View
      entering={FadeInDown.duration(durationsMs.medium)}
      style={styles.card}
    >
      <Touchable
        onPress={() =>
          navigation.navigate('OrderDetail', { orderId: order.id })
        }
      >
        <Row gap="md" style={styles.content}>
          <Thumbnail owner={{}} size={44} />
          <Column fill>
            <Text
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={maxTextScale}
            >
              {t(`orders.headline.${getDisplayStatus(order, nowMs)}`)}
            </Text>
            <Row gap="xs">
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={maxTextScale}
                style={styles.branchName}
              >
                {order.branch.name}
              </Text>
              <Text
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={maxTextScale}
                style={styles.orderNumber}
              >
                · {t('common.orderNumber', { number: order.orderNumber })}
              </Text>
            </Row>
          </Column>
          {isAwaitingHandover(order) && <DueTime order={order} />}
        </Row>
      </Touchable>
    </Animated.View>
  );
}

function DueTime({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const isDueToday = countDaysFromNow(order.dueAt, useNow()) === 0;
  return (
    <Column align="center" style={styles.dueTime}>
      <Text
        variant="caption"
        color="textInverse"
        maxFontSizeMultiplier={maxTextScale}
      >
        {isDueToday
          ? t(`common.orderMode.${order.mode}`)
          : formatDate(order.dueAt)}
      </Text>
      <Text
        variant="label"
        color="textInverse"
        maxFontSizeMultiplier={maxTextScale}
      >
        {formatTime(order.dueAt)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.sm,
    left: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { padding: 10 },
  branchName: { flexShrink: 1 },
  orderNumber: { flexShrink: 0 },
  dueTime: {
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    borderRadius: radii.input,
    backgroundColor: colors.primaryFill,
  },
});
