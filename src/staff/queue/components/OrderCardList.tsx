import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StaffOrder } from '../../../api';
import { Column } from '../../../components/Layout';
import { List, type ListProps } from '../../../components/List';
import { spacing } from '../../../theme';
import { useDoubleTapGuard } from '../useDoubleTapGuard';
import { useOrderDisclosure } from '../useOrderDisclosure';
import { MissingItemSheet } from './MissingItemSheet';
import { NotCollectedDialog } from './NotCollectedDialog';
import { OrderActionsSheet } from './OrderActionsSheet';
import { OrderCard } from './OrderCard';
import { RejectSheet } from './RejectSheet';

const twoColumnMinWidth = 680;
const cellPadding = spacing.md / 2;

interface OrderCardListProps extends Pick<
  ListProps<StaffOrder>,
  'onRefresh' | 'emptyState' | 'onEndReached' | 'ListFooterComponent'
> {
  orders: StaffOrder[];
  /** A change resets the scroll position, and keeps the sheets and the double-tap guard. */
  listKey?: string;
  warningsByOrderId?: Record<string, string[]>;
}

/** Order cards with the sheets and dialogs that they open. A tablet gets two columns. */
export function OrderCardList({
  orders,
  listKey,
  warningsByOrderId,
  ...listProps
}: OrderCardListProps): ReactNode {
  const [columnCount, setColumnCount] = useState(1);
  const isDoubleTap = useDoubleTapGuard();
  const actionsSheet = useOrderDisclosure(orders);
  const disclosures = {
    reject: useOrderDisclosure(orders),
    refund_line: useOrderDisclosure(orders),
    not_collected: useOrderDisclosure(orders),
  };
  return (
    <Column
      fill
      onLayout={({ nativeEvent }) =>
        setColumnCount(nativeEvent.layout.width >= twoColumnMinWidth ? 2 : 1)
      }
    >
      <List
        key={listKey}
        {...listProps}
        data={orders}
        numColumns={columnCount}
        keyExtractor={order => order.id}
        contentContainerStyle={styles.content}
        renderItem={({ item: order }) => (
          <View style={styles.cell}>
            <OrderCard
              order={order}
              warnings={warningsByOrderId?.[order.id]}
              isDoubleTap={isDoubleTap}
              onReject={disclosures.reject.open}
              onShowMore={actionsSheet.open}
            />
          </View>
        )}
      />
      <OrderActionsSheet
        disclosure={actionsSheet}
        onSelect={(action, order) => disclosures[action].open(order)}
      />
      <RejectSheet disclosure={disclosures.reject} />
      <MissingItemSheet disclosure={disclosures.refund_line} />
      <NotCollectedDialog disclosure={disclosures.not_collected} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingHorizontal: spacing.lg - cellPadding },
  cell: { flexGrow: 1, padding: cellPadding },
});
