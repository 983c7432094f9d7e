import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../api';
import { RowCard } from '../../components/Card';
import { CodeSquares } from '../../components/CodeSquares';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { getUsablePickupCode } from '../orderState';
import { OrderTimeline } from './OrderTimeline';

export function OrderStatusCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const code = getUsablePickupCode(order);
  return (
    <RowCard>
      {code !== undefined && (
        <Column gap="md" padding="lg">
          <Text variant="bodyStrong" color="textSecondary" align="center">
            {t('orders.detail.pickupCode')}
          </Text>
          <CodeSquares code={code} />
        </Column>
      )}
      <OrderTimeline order={order} />
    </RowCard>
  );
}
