import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/formatters';
import { combineFoodInformation } from '../../menu/foodInformation';
import { useAppDispatch } from '../../store/hooks';
import {
  calculateUnitCents,
  quantityChanged,
  type CartLine,
} from '../../store/slices/cartSlice';
import { spacing } from '../../theme';
import { LineNotices } from './LineNotices';
import { LineSummary } from './LineSummary';

/** Below this width for picture and text, the stepper moves to a row of its own. */
const minContentWidth = 200;

interface CartLineRowProps {
  branchId: string;
  line: CartLine;
  isReadOnly: boolean;
  onOpen: () => void;
  onEditSnack: () => void;
}

export function CartLineRow({
  branchId,
  line,
  isReadOnly,
  onOpen,
  onEditSnack,
}: CartLineRowProps): ReactNode {
  const { key, item, components, note, qty } = line;
  const { formatPrice } = useFormatters();
  const dispatch = useAppDispatch();
  const flexBasis = minContentWidth * useWindowDimensions().fontScale;
  const price = formatPrice(qty * calculateUnitCents(line));
  const isFlagged = line.problem !== undefined;
  return (
    <Column gap="sm">
      <Row wrap justify="flex-end" style={styles.row}>
        <Touchable
          onPress={() => onOpen()}
          style={[styles.content, { flexBasis }]}
        >
          <Row gap="md">
            <Thumbnail owner={{ ...item, components }} isDimmed={isFlagged} />
            <LineSummary
              title={
                isReadOnly ? `${qty} × ${item.name}` : `${item.name} · ${price}`
              }
              price={isReadOnly ? price : undefined}
              components={components}
              note={note}
              isDimmed={isFlagged}
            >
              <LineFacts line={line} isReadOnly={isReadOnly} />
            </LineSummary>
          </Row>
        </Touchable>
        {!isReadOnly && (
          <QuantityStepper
            isRemovable
            name={item.name}
            value={qty}
            onChange={nextQty =>
              dispatch(quantityChanged({ key, qty: nextQty }))
            }
          />
        )}
      </Row>
      <LineNotices
        branchId={branchId}
        line={line}
        isReadOnly={isReadOnly}
        onEditSnack={onEditSnack}
      />
    </Column>
  );
}

/** The unit price and the allergens. The line's sheet names the additives. */
function LineFacts({
  line,
  isReadOnly,
}: Pick<CartLineRowProps, 'line' | 'isReadOnly'>): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { allergens, additives } = combineFoodInformation(
    line.item,
    line.components,
  );
  const allergenNames = allergens
    .map(allergen => t(`food.allergen.${allergen}`))
    .join(', ');
  const facts = [
    line.qty > 1 &&
      t('cart.line.unitPrice', {
        price: formatPrice(calculateUnitCents(line)),
      }),
    allergenNames && t('cart.line.allergens', { names: allergenNames }),
    additives.length > 0 &&
      t('cart.line.additives', { count: additives.length }),
  ].filter(Boolean);
  return (
    <Text variant="caption" color="textSecondary">
      {facts.map(fact => `${fact}\u00a0· `).join('')}
      <Text variant="captionStrong" color="primaryText">
        {t(isReadOnly ? 'cart.line.details' : 'cart.line.change')}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm },
  content: { flexGrow: 1, flexShrink: 1 },
});
