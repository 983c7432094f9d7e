import type { ListRenderItemInfo } from '@shopify/flash-list';
import {
  useCallback,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Category, Item } from '../../api';
import { useAddToCart } from '../../cart/useAddToCart';
import { CardSegment } from '../../components/Card';
import { List } from '../../components/List';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../components/useDisclosure';
import type { CartBranch } from '../../store/slices/cartSlice';
import { spacing } from '../../theme';
import { refreshItem, type MenuEntry } from '../menuEntries';
import { useToday } from '../useToday';
import { CartBar, cartBarClearance } from './CartBar';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';

const AnimatedList = Animated.createAnimatedComponent(List<MenuEntry>);

interface MenuListProps extends Omit<
  ComponentProps<typeof AnimatedList>,
  'data' | 'renderItem'
> {
  branch: CartBranch;
  entries: MenuEntry[];
}

/** The rows of a menu, with the item sheet and the cart bar. */
export function MenuList({
  branch,
  entries,
  ...listProps
}: MenuListProps): ReactNode {
  const { addToCart, otherBranchDialog } = useAddToCart();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const { value: pressedItem, isOpen, open, close } = useDisclosure<Item>();
  const sheetItem = pressedItem && refreshItem(entries, pressedItem);
  // A fresh response replaces `branch`, which must not render every row again.
  const { id, name } = branch;

  const renderEntry = useCallback(
    ({ item: entry }: ListRenderItemInfo<MenuEntry>): ReactElement => {
      if (entry.type === 'category') {
        return <CategoryHeading category={entry.category} />;
      }
      const { item, isFirst, isLast } = entry;
      return (
        <View style={styles.row}>
          <CardSegment isFirst={isFirst} isLast={isLast}>
            <ItemRow
              item={item}
              isSoldOut={item.soldOutDate === today}
              onPress={() => open(item)}
              onAdd={() =>
                addToCart({ id, name }, [
                  { item, components: [], note: '', qty: 1 },
                ])
              }
            />
          </CardSegment>
        </View>
      );
    },
    [addToCart, id, name, open, today],
  );

  return (
    <View style={styles.container}>
      <AnimatedList
        {...listProps}
        data={entries}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        renderItem={renderEntry}
        bottomClearance={cartBarClearance * Math.max(fontScale, 1)}
        contentContainerStyle={styles.content}
      />
      <CartBar branchId={branch.id} />
      {sheetItem && (
        <ItemSheet
          key={sheetItem.id}
          item={sheetItem}
          isSoldOut={sheetItem.soldOutDate === today}
          isOpen={isOpen}
          onAdd={(line, onAdded) => addToCart(branch, [line], onAdded)}
          onClose={close}
        />
      )}
      {otherBranchDialog}
    </View>
  );
}

function getEntryKey(entry: MenuEntry): string {
  return entry.key;
}

function getEntryType(entry: MenuEntry): string {
  return entry.type;
}

function CategoryHeading({ category }: { category: Category }): ReactNode {
  const { t } = useTranslation();
  return (
    <SectionHeader
      title={category.name}
      trailing={
        <Text color="textSecondary">
          {t('common.itemCount', { count: category.items.length })}
        </Text>
      }
      style={styles.heading}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  content: { paddingTop: 0, paddingHorizontal: 0 },
  row: { paddingHorizontal: spacing.lg },
  heading: { padding: spacing.lg, paddingBottom: spacing.md },
});
