import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Item } from '../../api';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import type { TextVariant } from '../../theme';

/** Grams in a kilogram, and millilitres in a litre. */
const referenceAmount = 1000;

interface NetQuantityTextProps {
  item: Item;
  variant?: TextVariant;
}

/** "750 g · 5,60 €/kg" */
export function NetQuantityText({
  item: { netQuantity, priceCents },
  variant,
}: NetQuantityTextProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPrice } = useFormatters();
  if (!netQuantity) {
    return null;
  }
  return (
    <Text variant={variant} color="textSecondary">
      {t(`menu.item.netQuantity.${netQuantity.unit}`, {
        amount: formatNumber(netQuantity.amount),
        price: formatPrice(
          Math.round((priceCents * referenceAmount) / netQuantity.amount),
        ),
      })}
    </Text>
  );
}
