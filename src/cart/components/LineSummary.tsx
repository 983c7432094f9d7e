import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../components/useIsTextLarge';

interface LineSummaryProps {
  title: ReactNode;
  /** Shown at the end of the title's row, or below it at a large text size. */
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
  const isTextLarge = useIsTextLarge();
  const priceText = price !== undefined && <Text color={color}>{price}</Text>;
  return (
    <Column fill gap="xxs">
      <Row gap="sm" align="flex-start">
        <Text fill variant="bodyStrong" color={color}>
          {title}
        </Text>
        {!isTextLarge && priceText}
      </Row>
      {isTextLarge && priceText}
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
