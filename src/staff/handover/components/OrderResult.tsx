import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StaffOrder } from '../../../api';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { useNow } from '../../../components/useNow';
import { countDaysFromNow } from '../../../i18n/berlinTime';
import { useFormatters } from '../../../i18n/formatters';
import { spacing } from '../../../theme';
import { OrderLineText } from '../../queue/components/OrderLineText';
import { formatCustomerName, formatOrderNumber } from '../../queue/orderText';
import { countRemainingUnits } from '../../queue/queueRules';
import type { PickupResult } from '../usePickupHandover';
import { ResultCard } from './ResultCard';

interface OrderResultProps extends PickupResult {
  /** The order whose card opened the screen. */
  expectedOrder?: StaffOrder;
}

export function OrderResult({
  order,
  outcome,
  expectedOrder,
}: OrderResultProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const isTextLarge = useIsTextLarge();
  // Order numbers restart each day, so today's bag with this number would be the wrong one.
  const isDueOnAnotherDay = countDaysFromNow(order.dueAt, useNow()) !== 0;
  return (
    <ResultCard
      tone={outcome === 'notReady' ? 'warning' : 'success'}
      status={t(`handover.pickup.${outcome}`)}
    >
      <Column style={styles.summary}>
        <Text
          variant="numeral"
          role="heading"
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {formatOrderNumber(order)}
        </Text>
        <Text variant="label" align="center">
          {formatCustomerName(order)}
        </Text>
        <Text color="textSecondary" align="center">
          {t('handover.pickup.alreadyPaid')} ·{' '}
          {t('common.itemCount', { count: countRemainingUnits(order) })}
        </Text>
      </Column>
      {expectedOrder && expectedOrder.id !== order.id && (
        <Notice
          tone="warning"
          message={t('handover.pickup.otherOrder', {
            number: expectedOrder.orderNumber,
          })}
        />
      )}
      {isDueOnAnotherDay && (
        <Notice
          tone="info"
          icon="calendar"
          message={t('handover.pickup.otherDay', {
            time: formatDayAndTime(order.dueAt),
          })}
        />
      )}
      <Divider />
      {order.lines.map(line => (
        <Row key={line.id} gap="md">
          {!isTextLarge && <Thumbnail owner={line} size={44} />}
          <Column fill>
            <OrderLineText line={line} />
          </Column>
        </Row>
      ))}
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -spacing.sm },
});
