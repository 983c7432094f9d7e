import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { ScrollContent } from './ScrollContent';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

// By default FlashList keeps the scroll position, which hides an entry inserted at the top.
const maintainVisibleContentPosition = { disabled: true };

export interface ListProps<Entry> extends Omit<
  FlashListProps<Entry>,
  'onRefresh'
> {
  onRefresh?: RefreshHandler;
  /** Replaces the whole list, header included, while it has no entries. */
  emptyState?: ReactNode;
  /** Extra space below the last entry, for something that floats over the list. */
  bottomClearance?: number;
  ref?: Ref<FlashListRef<Entry>>;
}

/** A virtualized list with the standard gutter and pull to refresh. */
export function List<Entry>({
  onRefresh,
  emptyState,
  bottomClearance = 0,
  contentContainerStyle,
  ...props
}: ListProps<Entry>): ReactNode {
  const paddingBottom = useBottomInset() + spacing.lg + bottomClearance;
  const refreshControl = useRefreshControl(onRefresh, props.progressViewOffset);
  if (emptyState && props.data?.length === 0) {
    return (
      <ScrollContent
        onRefresh={onRefresh}
        contentContainerStyle={styles.emptyContent}
      >
        {emptyState}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      focusable
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={maintainVisibleContentPosition}
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardGap(): ReactNode {
  return <View style={styles.cardGap} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  emptyContent: { padding: 0 },
  cardGap: { height: spacing.md },
});
