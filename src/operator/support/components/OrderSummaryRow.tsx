import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Incident, OrderSummary } from '../../../api';
import { Badge } from '../../../components/Badge';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { OrderStatusBadge } from '../../../components/OrderStatusBadge';
import { Text } from '../../../components/Text';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { useFormatters } from '../../../i18n/formatters';
import { RowDetails } from '../../components/RowDetails';
import {
  formatSupportTitle,
  getDisplayStatus,
  getIncidentTone,
} from '../supportText';

interface OrderSummaryRowProps {
  order: OrderSummary;
  /** Shown in place of the order's status and due time. */
  incident?: Incident;
}

export function OrderSummaryRow({
  order,
  incident,
}: OrderSummaryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime, formatPrice } = useFormatters();
  const navigation = useStackNavigation();
  return (
    <ListRow
      title={formatSupportTitle(order)}
      subtitle={
        <Column gap="xs">
          <Text color="textSecondary">
            {order.branchName} · {formatPrice(order.totalCents)}
          </Text>
          {incident ? (
            <RowDetails
              text={t('support.since', {
                time: formatDayAndTime(incident.since),
              })}
            >
              <Badge
                tone={getIncidentTone(incident)}
                label={t(`support.incidentKinds.${incident.kind}`)}
              />
            </RowDetails>
          ) : (
            <RowDetails text={formatDayAndTime(order.dueAt)}>
              <OrderStatusBadge status={getDisplayStatus(order)} />
            </RowDetails>
          )}
        </Column>
      }
      onPress={() => navigation.navigate('OrderHistory', { orderId: order.id })}
    />
  );
}
