import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';

interface LineSummaryProps {
  title: string;
  totalCents: number;
  components: { name: string }[];
  note?: string;
  isDimmed: boolean;
  children?: ReactNode;
}

/** The text of a cart line or an order line. */
export function LineSummary({
  title,
  totalCents,
  components,
  note,
  isDimmed,
  children,
}: LineSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const color = isDimmed ? 'textSecondary' : 'text';
  return (
    <Column gap="xxs">
      <Row gap="sm" align="flex-start">
        <Text fill variant="bodyStrong" color={color}>
          {title}
        </Text>
        <Text color={color}>{formatPrice(totalCents)}</Text>
      </Row>
      {components.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {components.map(({ name }) => name).join(', ')}
        </Text>
      )}
      {children}
      {Boolean(note) && (
        <Text variant="caption">{t('cart.line.quotedNote', { note })}</Text>
      )}
    </Column>
  );
}
