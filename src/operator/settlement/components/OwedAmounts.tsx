import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SettlementTotals } from '../../../api';
import { Divider } from '../../../components/Divider';
import { Column } from '../../../components/Layout';
import { AmountRow } from '../../components/AmountRow';

/** Lists the amounts that add up to `owedCents`. */
export function OwedAmounts({
  totals,
}: {
  totals: SettlementTotals;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <AmountRow
        label={t('settlement.sales', { percent: 7 })}
        cents={totals.reducedVatSalesCents}
      />
      <AmountRow
        label={t('settlement.sales', { percent: 19 })}
        cents={totals.standardVatSalesCents}
      />
      <AmountRow
        label={t('settlement.refunds', { percent: 7 })}
        cents={totals.reducedVatRefundsCents}
        isDeduction
      />
      <AmountRow
        label={t('settlement.refunds', { percent: 19 })}
        cents={totals.standardVatRefundsCents}
        isDeduction
      />
      <AmountRow label={t('settlement.vouchers')} cents={totals.voucherCents} />
      <Divider />
      <AmountRow
        label={t('settlement.owed')}
        cents={totals.owedCents}
        isTotal
      />
    </Column>
  );
}
