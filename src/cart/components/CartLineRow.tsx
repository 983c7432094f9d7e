import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useFormatters } from '../../i18n/formatters';
import { combineFoodInformation } from '../../menu/foodInformation';
import { useAppDispatch } from '../../store/hooks';
import {
  calculateUnitCents,
  quantityChanged,
  type CartLine,
} from '../../store/slices/cartSlice';
import { minTouchSize, spacing } from '../../theme';
import { LineNotices } from './LineNotices';
import { LineSummary } from './LineSummary';

interface CartLineRowProps {
  branchId: string;
  line: CartLine;
  isReadOnly: boolean;
  onOpen: () => void;
}

export function CartLineRow({
  branchId,
  line,
  isReadOnly,
  onOpen,
}: CartLineRowProps): ReactNode {
  const { key, item, components, note, qty } = line;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const isFlagged = line.problem !== undefined;
  const editLabel = t(
    item.isConfigurable ? 'cart.line.change' : 'cart.line.note',
  );

  function editSnack(): void {
    navigation.navigate('Configurator', { branchId, lineKey: key });
  }

  return (
    <Column gap="sm" style={styles.line}>
      <Row gap="md" align="flex-start">
        <Thumbnail owner={{ ...item, components }} isDimmed={isFlagged} />
        <Column fill>
          <Touchable hitSlop={{ top: spacing.md }} onPress={() => onOpen()}>
            <LineSummary
              title={isReadOnly ? `${qty} × ${item.name}` : item.name}
              totalCents={qty * calculateUnitCents(line)}
              components={components}
              note={note}
              isDimmed={isFlagged}
            >
              <LineFacts line={line} />
            </LineSummary>
          </Touchable>
          {!isReadOnly && (
            <Row wrap justify="space-between" style={styles.controls}>
              <Touchable
                aria-label={`${item.name}: ${editLabel}`}
                onPress={() => (item.isConfigurable ? editSnack() : onOpen())}
              >
                <Row gap="xs" style={styles.editButton}>
                  <Icon name="create-outline" size={16} color="primaryText" />
                  <Text variant="captionStrong" color="primaryText">
                    {editLabel}
                  </Text>
                </Row>
              </Touchable>
              <QuantityStepper
                isRemovable
                name={item.name}
                value={qty}
                onChange={nextQty =>
                  dispatch(quantityChanged({ key, qty: nextQty }))
                }
              />
            </Row>
          )}
        </Column>
      </Row>
      <LineNotices
        branchId={branchId}
        line={line}
        isReadOnly={isReadOnly}
        onEditSnack={editSnack}
      />
    </Column>
  );
}

/** The unit price, allergens and additives. */
function LineFacts({ line }: { line: CartLine }): ReactNode {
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
    ...additives.map(additive => t(`food.additive.${additive}`)),
  ].filter(Boolean);
  return (
    facts.length > 0 && (
      <Text variant="caption" color="textSecondary">
        {facts.join(' · ')}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  line: { padding: spacing.md },
  controls: { marginBottom: -spacing.xs },
  editButton: { minHeight: minTouchSize, paddingRight: spacing.md },
});
