import type { Order, QueryState } from '../api';
import { useOpenOrders, useOrder } from '../store/cachedQueries';

/** Also reads the list of open orders, which offline can hold the only copy or the newer one. */
export function useOrderDetail(orderId: string): QueryState<Order> {
  const query = useOrder(orderId);
  const listedOrder = useOpenOrders().data?.data.find(
    ({ id }) => id === orderId,
  );
  const isListNewer =
    listedOrder && listedOrder.events.length > (query.data?.events.length ?? 0);
  return isListNewer ? { ...query, data: listedOrder } : query;
}
