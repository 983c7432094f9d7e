import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import { Toggle } from '../../../components/Toggle';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { useFormatters } from '../../../i18n/formatters';
import { spacing } from '../../../theme';
import { isItem, type Product } from '../availability';
import type { AvailabilityEditor } from '../useAvailabilityEditor';

interface ProductRowProps {
  branchId: string;
  product: Product;
  editor: AvailabilityEditor;
}

export function ProductRow({
  branchId,
  product,
  editor,
}: ProductRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice, formatNumber } = useFormatters();
  const navigation = useStackNavigation();
  const isTextLarge = useIsTextLarge();
  const availability = editor.getValue(product);
  const isUnavailable = availability === 'unavailable';
  const item = isItem(product) ? product : undefined;

  function openForm(): void {
    if (isItem(product)) {
      navigation.navigate('ItemForm', { branchId, itemId: product.id });
    } else {
      navigation.navigate('ComponentForm', {
        branchId,
        componentId: product.id,
      });
    }
  }

  return (
    <ListRow
      title={product.name}
      isDimmed={isUnavailable}
      leading={
        !isTextLarge && (
          <Thumbnail owner={product} isDimmed={isUnavailable} size={52} />
        )
      }
      subtitle={
        <Row wrap style={styles.details}>
          <Text color="textSecondary">
            {formatPrice(product.priceCents)}
            {item?.netQuantity &&
              ` · ${formatNumber(item.netQuantity.amount)}\u00a0${item.netQuantity.unit}`}
          </Text>
          {item?.isConfigurable && (
            <Badge tone="primary" label={t('menuAdmin.snack.baseItem')} />
          )}
          {availability !== 'available' && (
            <Badge
              tone={isUnavailable ? 'neutral' : 'warning'}
              label={t(`food.${availability}`)}
            />
          )}
        </Row>
      }
      trailing={
        <Toggle
          // A recycled row must not animate from the previous product's value.
          key={product.id}
          label={t('menuAdmin.availability.toggle', { name: product.name })}
          value={availability === 'available'}
          onChange={isOn =>
            editor.setValue(product, isOn ? 'available' : 'soldOutToday')
          }
        />
      }
      onPress={openForm}
    />
  );
}

const styles = StyleSheet.create({
  details: { minHeight: 24, columnGap: spacing.sm, rowGap: spacing.xxs },
});
