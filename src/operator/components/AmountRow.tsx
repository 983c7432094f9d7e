import type { ReactNode } from 'react';
import { SummaryRow } from '../../cart/components/SummaryRow';
import { useFormatters } from '../../i18n/formatters';

interface AmountRowProps {
  label: string;
  cents: number;
  isDeduction?: boolean;
  isTotal?: boolean;
}

export function AmountRow({
  cents,
  isDeduction,
  ...rowProps
}: AmountRowProps): ReactNode {
  const { formatPrice } = useFormatters();
  // A negated 0 would be formatted with a minus sign.
  const signedCents = isDeduction && cents !== 0 ? -cents : cents;
  return <SummaryRow {...rowProps} value={formatPrice(signedCents)} />;
}
