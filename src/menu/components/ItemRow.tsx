import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Item } from '../../api';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/formatters';
import { spacing } from '../../theme';
import { AddButton, stepperWidth } from './AddButton';
import { NetQuantityText } from './NetQuantityText';

// Window widths, divided by the font scale.
const minWidthForThumbnail = 240;
const minWidthForBadge = 360;
const minWidthForLargeThumbnail = 375;

interface ItemRowProps {
  item: Item;
  isSoldOut: boolean;
  onPress: () => void;
  onAdd: () => void;
}

function getThumbnailSize(scaledWidth: number): number {
  if (scaledWidth >= minWidthForLargeThumbnail) {
    return 88;
  }
  return scaledWidth >= minWidthForBadge ? 72 : 56;
}

export function ItemRow({
  item,
  isSoldOut,
  onPress,
  onAdd,
}: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const textColor = item.available ? 'text' : 'textSecondary';
  return (
    <View>
      <Touchable onPress={() => onPress()} style={styles.row}>
        {scaledWidth >= minWidthForThumbnail && (
          <Thumbnail
            owner={item}
            size={getThumbnailSize(scaledWidth)}
            isDimmed={!item.available}
          />
        )}
        <Column fill gap="xxs">
          <Text variant="label" color={textColor}>
            {item.name}
          </Text>
          {item.available ? (
            <ItemDetails item={item} isSoldOut={isSoldOut} />
          ) : (
            <Text color="textSecondary">{t('menu.item.unavailable')}</Text>
          )}
          <Row style={styles.priceRow}>
            <Text variant="label" color={textColor}>
              {formatPrice(item.priceCents)}
            </Text>
            {item.available && item.diet !== 'none' && (
              <DietLabel
                label={t(`menu.item.diet.${item.diet}`)}
                isCompact={scaledWidth < minWidthForBadge}
              />
            )}
          </Row>
        </Column>
      </Touchable>
      {item.available && (
        <View style={styles.addButton}>
          <AddButton item={item} onAdd={onAdd} />
        </View>
      )}
    </View>
  );
}

function DietLabel({
  label,
  isCompact,
}: {
  label: string;
  isCompact: boolean;
}): ReactNode {
  return isCompact ? (
    <Text variant="captionStrong" color="success">
      {label}
    </Text>
  ) : (
    <Badge label={label} tone="success" />
  );
}

function ItemDetails({
  item,
  isSoldOut,
}: Pick<ItemRowProps, 'item' | 'isSoldOut'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {item.description !== '' && (
        <Text color="textSecondary" numberOfLines={2}>
          {item.description}
        </Text>
      )}
      <NetQuantityText item={item} variant="caption" />
      {isSoldOut && (
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong" color="warning">
            {t('food.soldOutToday')}
          </Text>
          {`\n${t('menu.item.otherDays')}`}
        </Text>
      )}
      {item.leadTimeHours > 0 && (
        <Text variant="captionStrong" color="info">
          {t('menu.leadTime', { count: item.leadTimeHours })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  priceRow: {
    flexWrap: 'wrap-reverse',
    alignContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
    minHeight: 36,
    marginTop: 'auto',
    marginRight: stepperWidth + spacing.xs,
  },
  // A sibling of the row's button, because a screen reader cannot reach a nested one.
  addButton: { position: 'absolute', right: spacing.md, bottom: spacing.sm },
});
