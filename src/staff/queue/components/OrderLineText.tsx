import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OrderLine } from '../../../api';
import { Badge } from '../../../components/Badge';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { fonts, spacing } from '../../../theme';
import { formatComponentNames } from '../orderText';
import { getRemainingQty } from '../queueRules';
import { CustomerNote } from './CustomerNote';

/** Shows the units that belong in the bag, which excludes refunded ones. */
export function OrderLineText({ line }: { line: OrderLine }): ReactNode {
  const { t } = useTranslation();
  const qty = getRemainingQty(line);
  const color = qty > 0 ? 'text' : 'textSecondary';
  return (
    <Column gap="xxs">
      <Row wrap style={styles.titleRow}>
        <Text
          variant="heading"
          color={color}
          style={[styles.title, qty === 0 && styles.refunded]}
        >
          {qty} ×{' '}
          <Text variant="heading" color={color} style={styles.name}>
            {line.name}
          </Text>
        </Text>
        {line.refundedQty > 0 && (
          <Badge
            tone="danger"
            label={t('queue.card.refundedQty', { count: line.refundedQty })}
          />
        )}
      </Row>
      {qty > 0 && line.components.length > 0 && (
        <Text variant="bodyLarge" color="textSecondary">
          {t('queue.card.components', {
            count: qty,
            names: formatComponentNames(line),
          })}
        </Text>
      )}
      {qty > 0 && <CustomerNote note={line.note} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  titleRow: { columnGap: spacing.sm },
  title: { flexShrink: 1 },
  name: { fontFamily: fonts.regular },
  refunded: { textDecorationLine: 'line-through' },
});
