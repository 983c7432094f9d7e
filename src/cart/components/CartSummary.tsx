import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../i18n/formatters';
import type { CartTotals } from '../useCartQuote';
import { SummaryRow } from './SummaryRow';

export function CartSummary({
  totals,
  points = 0,
}: {
  totals: CartTotals;
  points?: number;
}): ReactNode {
  const { itemsCents, feeCents, totalCents } = totals;
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <Card gap="sm" padding="md">
      <SummaryRow
        label={t('cart.summary.items')}
        value={formatPrice(itemsCents)}
      />
      {feeCents !== undefined && totalCents !== undefined && (
        <>
          <SummaryRow
            label={t('cart.summary.fee')}
            value={formatPrice(feeCents)}
          />
          <Divider />
          <SummaryRow
            isTotal
            label={t('cart.summary.total')}
            hint={t('cart.summary.includesVat')}
            value={formatPrice(totalCents)}
          />
        </>
      )}
      {points > 0 && (
        <Notice
          tone="primary"
          icon="gift"
          message={t('cart.summary.points', { count: points })}
        />
      )}
    </Card>
  );
}
