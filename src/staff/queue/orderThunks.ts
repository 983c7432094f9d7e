import { api, type RequestError, type StaffOrder } from '../../api';
import { showToast } from '../../components/Toast';
import { i18n } from '../../i18n';
import { isOpenOrder } from '../../orders/orderState';
import type { AppThunk } from '../../store/createStore';

const statusEndpoints = {
  accept: api.endpoints.acceptOrder,
  ready: api.endpoints.markOrderReady,
  collect: api.endpoints.collectOrder,
  dispatch: api.endpoints.dispatchOrder,
  deliver: api.endpoints.markOrderDelivered,
  not_collected: api.endpoints.markOrderNotCollected,
};

export type StatusAction = keyof typeof statusEndpoints;

/** Writes a changed order into the cached queue, so that its card does not wait for the refetch. */
function storeQueueOrder(order: StaffOrder): AppThunk {
  return dispatch => {
    dispatch(
      api.util.updateQueryData('getQueue', { id: order.branchId }, queue => {
        const index = queue.data.findIndex(({ id }) => id === order.id);
        if (index === -1) {
          return;
        }
        if (isOpenOrder(order)) {
          queue.data[index] = order;
        } else {
          queue.data.splice(index, 1);
        }
      }),
    );
  };
}

export function changeOrderStatus(
  orderId: string,
  action: StatusAction,
): AppThunk<Promise<{ data?: StaffOrder; error?: RequestError }>> {
  return async dispatch => {
    const result = await dispatch(
      statusEndpoints[action].initiate({ id: orderId }, { track: false }),
    );
    if (result.data) {
      dispatch(storeQueueOrder(result.data));
    }
    return result;
  };
}

/** Stores a refund's response. `successMessage` is shown only if PayPal has completed the refund. */
export function reportRefund(
  order: StaffOrder,
  successMessage: string,
): AppThunk {
  return dispatch => {
    dispatch(storeQueueOrder(order));
    if (order.isRefundPending) {
      showToast(i18n.t('queue.refundStarted'), 'info');
    } else {
      showToast(successMessage);
    }
  };
}
