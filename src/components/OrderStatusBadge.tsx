import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderStatus } from '../api';
import type { Tone } from '../theme';
import { Badge } from './Badge';

const statusTones: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  paid: 'warning',
  accepted: 'info',
  ready: 'success',
  out_for_delivery: 'success',
  collected: 'neutral',
  delivered: 'neutral',
  cancelled: 'warning',
  refunded: 'danger',
};

export function OrderStatusBadge({
  status,
}: {
  status: OrderStatus;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.orderStatus.${status}`)}
      tone={statusTones[status]}
    />
  );
}
