import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';

interface LineSummaryProps {
  title: ReactNode;
  /** Shown at the end of the title's row. */
  price?: string;
  components: { name: string }[];
  note?: string;
  isDimmed: boolean;
  children?: ReactNode;
}

/** The text of a cart line or an order line. */
export function LineSummary({
  title,
  price,
  components,
  note,
  isDimmed,
  children,
}: LineSummaryProps): ReactNode {
  const { t } = useTranslation();
  const color = isDimmed ? 'textSecondary' : 'text';
  return (
    <Column fill gap="xxs">
      <Row gap="sm" align="flex-start">
        <Text fill variant="bodyStrong" color={color}>
          {title}
        </Text>
        {price !== undefined && <Text color={color}>{price}</Text>}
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
