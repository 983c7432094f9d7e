import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { limits, type Item } from '../../api';
import { Badge } from '../../components/Badge';
import { BrandGradient } from '../../components/BrandGradient';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { OwnerImage } from '../../components/Thumbnail';
import { useFormatters } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import type { NewCartLine } from '../../store/slices/cartSlice';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { colors, spacing } from '../../theme';
import { FoodInformation } from './FoodInformation';
import { NetQuantityText } from './NetQuantityText';

interface ItemSheetProps {
  item: Item;
  isSoldOut: boolean;
  isOpen: boolean;
  onAdd: (line: NewCartLine, onAdded: () => void) => void;
  onClose: () => void;
}

export function ItemSheet({
  item,
  isSoldOut,
  isOpen,
  onAdd,
  onClose,
}: ItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isOffline = useAppSelector(selectIsOffline);
  const [qty, setQty] = useState(1);
  const [note, setNote] = useState('');

  function resetAndClose(): void {
    setQty(1);
    setNote('');
    onClose();
  }

  const footer = (
    <>
      {isOffline && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('menu.item.offline')}
        </Text>
      )}
      <Row gap="md">
        <QuantityStepper
          name={item.name}
          size="large"
          value={qty}
          minimum={limits.Quantity.minimum}
          onChange={setQty}
          disabled={isOffline}
        />
        <Button
          label={t('menu.item.add', {
            price: formatPrice(qty * item.priceCents),
          })}
          disabled={isOffline}
          onPress={() =>
            onAdd(
              { item, components: [], note: note.trim(), qty },
              resetAndClose,
            )
          }
          style={styles.fill}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={resetAndClose}
      hasUnsavedChanges={item.available && note.trim() !== ''}
      title={item.name}
      hero={<ItemImage item={item} />}
      footer={item.available && footer}
    >
      <ItemHeading item={item} />
      {!item.available && (
        <Notice tone="neutral" message={t('menu.item.unavailable')} />
      )}
      {item.available && isSoldOut && (
        <Notice tone="warning" message={t('menu.item.soldOut')} />
      )}
      {item.leadTimeHours > 0 && (
        <Notice
          tone="info"
          icon="time"
          message={t('menu.item.leadTime', { count: item.leadTimeHours })}
        />
      )}
      {item.description !== '' && <Text>{item.description}</Text>}
      <FoodInformation food={item} />
      {item.available && (
        // Uncontrolled: the sheet's portal renders a new value one frame late, which moves the caret.
        <TextField
          label={t('menu.item.note')}
          placeholder={t('menu.item.notePlaceholder')}
          icon="create-outline"
          isOptional
          defaultValue={note}
          onChangeText={setNote}
          maxLength={limits.Note.maxLength}
          enterKeyHint="done"
        />
      )}
    </Sheet>
  );
}

function ItemImage({ item }: { item: Item }): ReactNode {
  const height = useWindowDimensions().height * 0.27;
  return (
    <BrandGradient variant="artwork">
      <OwnerImage
        owner={item}
        isDimmed={!item.available}
        style={[styles.image, { height }]}
      />
    </BrandGradient>
  );
}

function ItemHeading({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <Column gap="xxs">
      <Row
        wrap
        justify="space-between"
        align="baseline"
        style={styles.titleRow}
      >
        <Text variant="title" role="heading" style={styles.name}>
          {item.name}
        </Text>
        <Text variant="title" color="primary" style={styles.price}>
          {formatPrice(item.priceCents)}
        </Text>
      </Row>
      <Row gap="md" align="flex-start">
        <Row fill wrap style={styles.details}>
          <NetQuantityText item={item} />
          {item.diet !== 'none' && (
            <Badge
              label={t(`food.diet.${item.diet}`)}
              tone="success"
              icon="leaf"
            />
          )}
          {item.countryOfOrigin && (
            <Badge
              label={t('menu.item.origin', { country: item.countryOfOrigin })}
            />
          )}
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('menu.item.includesVat')}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  image: { backgroundColor: colors.transparent },
  titleRow: { columnGap: spacing.md },
  name: { maxWidth: '100%' },
  price: { marginLeft: 'auto' },
  details: { columnGap: spacing.sm, rowGap: spacing.xs },
});
