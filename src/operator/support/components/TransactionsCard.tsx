import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  OrderHistory,
  PaymentRecord,
  PaymentStatus,
  RefundRecord,
} from '../../../api';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/formatters';
import type { Tone } from '../../../theme';
import { AmountRow } from '../../components/AmountRow';
import { RowDetails } from '../../components/RowDetails';

const statusTones: Record<PaymentStatus, Tone> = {
  created: 'neutral',
  pending: 'warning',
  completed: 'success',
  failed: 'danger',
};

export function TransactionsCard({
  history,
}: {
  history: OrderHistory;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <SectionHeader title={t('support.transactions')} />
      {history.payments.map(payment => (
        <TransactionRow
          key={payment.id}
          label={t(`support.paymentMethods.${payment.paymentMethod}`)}
          record={payment}
        />
      ))}
      {history.refunds.map(refund => (
        <TransactionRow
          key={refund.id}
          label={t('support.refund.label')}
          record={refund}
          isDeduction
        />
      ))}
      <Divider />
      <Text selectable variant="caption" color="textSecondary">
        {t('support.orderId', { id: history.order.id })}
      </Text>
    </Card>
  );
}

interface TransactionRowProps {
  label: string;
  record: PaymentRecord | RefundRecord;
  isDeduction?: boolean;
}

function TransactionRow({
  label,
  record,
  isDeduction,
}: TransactionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { amountCents, status, reference, createdAt } = record;
  return (
    <Column gap="xs">
      <AmountRow
        label={label}
        cents={amountCents}
        isDeduction={isDeduction}
        isTotal={status === 'completed'}
      />
      <RowDetails text={formatDayAndTime(createdAt)}>
        <Badge
          tone={statusTones[status]}
          label={t(`support.transactionStatuses.${status}`)}
        />
      </RowDetails>
      {reference !== undefined && (
        <Text selectable variant="caption" color="textSecondary">
          {t('support.reference', { reference })}
        </Text>
      )}
    </Column>
  );
}
