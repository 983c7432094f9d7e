import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';

interface AmountRowProps {
  label: string;
  cents: number;
  isDeduction?: boolean;
  isTotal?: boolean;
}

export function AmountRow({
  label,
  cents,
  isDeduction,
  isTotal,
}: AmountRowProps): ReactNode {
  const { formatPrice } = useFormatters();
  const variant = isTotal ? 'label' : 'body';
  // A negated 0 would be formatted with a minus sign.
  const signedCents = isDeduction && cents !== 0 ? -cents : cents;
  return (
    <Row accessible gap="md" align="flex-start">
      <Text fill variant={variant} color={isTotal ? 'text' : 'textSecondary'}>
        {label}
      </Text>
      <Text variant={variant} style={styles.amount}>
        {formatPrice(signedCents)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
});
