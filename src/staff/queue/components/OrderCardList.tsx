import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { StaffOrder } from '../../../api';
import { Column } from '../../../components/Layout';
import { List, type ListProps } from '../../../components/List';
import { showToast } from '../../../components/Toast';
import { useDisclosure } from '../../../components/useDisclosure';
import { isOpenOrder } from '../../../orders/orderState';
import { spacing } from '../../../theme';
import type {
  OrderCardHandlers,
  SecondaryAction,
  StatusChange,
} from '../orderActions';
import { useDoubleTapGuard } from '../useDoubleTapGuard';
import { useOrderDisclosure } from '../useOrderDisclosure';
import { MissingItemSheet } from './MissingItemSheet';
import { OrderActionsSheet } from './OrderActionsSheet';
import { OrderCard } from './OrderCard';
import { RejectSheet } from './RejectSheet';
import { StatusChangeDialog } from './StatusChangeDialog';

const minColumnWidth = 340;
const cellPadding = spacing.md / 2;

interface OrderCardListProps extends Pick<
  ListProps<StaffOrder>,
  | 'onRefresh'
  | 'emptyState'
  | 'onEndReached'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
> {
  orders: StaffOrder[];
  /** A change resets the scroll position, and keeps the sheets and the double-tap guard. */
  listKey?: string;
  warningsByOrderId?: Record<string, string[]>;
}

/** Order cards with the sheets and dialogs that they open. A tablet gets several columns. */
export function OrderCardList({
  orders,
  listKey,
  warningsByOrderId,
  ...listProps
}: OrderCardListProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(
    1,
    Math.floor(width / (minColumnWidth * fontScale)),
  );
  const actionsSheet = useOrderDisclosure(orders);
  const rejectSheet = useOrderDisclosure(orders);
  const missingItemSheet = useOrderDisclosure(orders);
  const statusDialog = useDisclosure<StatusChange>();
  const handlers: OrderCardHandlers = {
    isDoubleTap: useDoubleTapGuard(),
    onConfirmChange: statusDialog.open,
    onReject: rejectSheet.open,
    onShowMore: actionsSheet.open,
  };

  function startAction(action: SecondaryAction, order: StaffOrder): void {
    switch (action) {
      case 'reject':
        return rejectSheet.open(order);
      case 'refund_line':
        return missingItemSheet.open(order);
      case 'not_collected':
        return statusDialog.open({ order, action });
    }
  }

  // An order that stays open shows its change on its card.
  function reportClosedOrder(order: StaffOrder): void {
    if (!isOpenOrder(order)) {
      showToast(t('queue.orderClosed', { number: order.orderNumber }));
    }
  }

  return (
    <Column fill onLayout={event => setWidth(event.nativeEvent.layout.width)}>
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
              handlers={handlers}
            />
          </View>
        )}
      />
      {actionsSheet.props && (
        <OrderActionsSheet {...actionsSheet.props} onSelect={startAction} />
      )}
      {rejectSheet.props && <RejectSheet {...rejectSheet.props} />}
      {missingItemSheet.props && (
        <MissingItemSheet {...missingItemSheet.props} />
      )}
      <StatusChangeDialog
        disclosure={statusDialog}
        onChanged={reportClosedOrder}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingHorizontal: spacing.lg - cellPadding },
  cell: { flexGrow: 1, padding: cellPadding },
});
