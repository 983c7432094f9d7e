import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/formatters';
import {
  combineFoodInformation,
  formatAllergens,
} from '../../menu/foodInformation';
import { useAppDispatch } from '../../store/hooks';
import {
  calculateUnitCents,
  quantityChanged,
  type CartLine,
} from '../../store/slices/cartSlice';
import { colors, radii, spacing } from '../../theme';
import { LineNotices } from './LineNotices';
import { LineSummary } from './LineSummary';

/** Below this window width, divided by the font scale, price and stepper get a row of their own. */
const minWidthForInlineStepper = 360;
const thumbnailSize = 48;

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
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const dispatch = useAppDispatch();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= minWidthForInlineStepper;
  const price = formatPrice(qty * calculateUnitCents(line));
  const isDimmed = line.problem !== undefined;
  const priceColor = isDimmed ? 'textSecondary' : 'text';
  const editableTitle = (
    <>
      {item.name}
      {isWide && <Text color={priceColor}>{`\u2002${price}`}</Text>}
    </>
  );
  const stepper = !isReadOnly && (
    <QuantityStepper
      isRemovable
      name={item.name}
      value={qty}
      onChange={nextQty => dispatch(quantityChanged({ key, qty: nextQty }))}
    />
  );
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Touchable
          accessibilityHint={t('cart.line.openHint')}
          onPress={() => onOpen()}
          style={styles.content}
        >
          <LineThumbnail line={line} isReadOnly={isReadOnly} />
          <LineSummary
            title={isReadOnly ? `${qty} × ${item.name}` : editableTitle}
            price={isReadOnly ? price : undefined}
            components={components}
            note={note}
            isDimmed={isDimmed}
          >
            <LineDetails line={line} />
          </LineSummary>
        </Touchable>
        {isWide && stepper}
      </Row>
      {!isWide && stepper && (
        <Row wrap justify="space-between" style={styles.stepperRow}>
          <Text variant="label" color={priceColor}>
            {price}
          </Text>
          {stepper}
        </Row>
      )}
      <LineNotices
        branchId={branchId}
        line={line}
        isReadOnly={isReadOnly}
        onEditSnack={onEditSnack}
      />
    </Column>
  );
}

/** The badge shows that the line opens a sheet. */
function LineThumbnail({
  line: { item, components, problem },
  isReadOnly,
}: Pick<CartLineRowProps, 'line' | 'isReadOnly'>): ReactNode {
  return (
    <View>
      <Thumbnail
        owner={{ ...item, components }}
        size={thumbnailSize}
        isDimmed={problem !== undefined}
      />
      <View style={styles.badge}>
        <Icon
          name={isReadOnly ? 'information-circle-outline' : 'create-outline'}
          size={14}
          color="primaryText"
        />
      </View>
    </View>
  );
}

/** The unit price and the allergens. The line's sheet names the additives. */
function LineDetails({ line }: { line: CartLine }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { allergens } = combineFoodInformation(line.item, line.components);
  const details = [
    line.qty > 1 &&
      t('cart.line.unitPrice', {
        price: formatPrice(calculateUnitCents(line)),
      }),
    allergens.length > 0 &&
      t('menu.food.contains', { allergens: formatAllergens(allergens) }),
  ].filter(Boolean);
  return (
    details.length > 0 && (
      <Text variant="caption" color="textSecondary">
        {details.join('\n')}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stepperRow: {
    marginTop: -spacing.sm,
    marginLeft: thumbnailSize + spacing.md,
  },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.surface,
  },
});
