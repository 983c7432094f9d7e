import {
  api,
  type NewLineRefund,
  type RequestError,
  type StaffOrder,
} from '../../api';
import { showToast } from '../../components/Toast';
import { i18n } from '../../i18n';
import { isOpenOrder } from '../../orders/orderState';
import type { AppThunk } from '../../store/createStore';
import type { StatusAction } from './orderActions';

const statusEndpoints = {
  accept: api.endpoints.acceptOrder,
  ready: api.endpoints.markOrderReady,
  collect: api.endpoints.collectOrder,
  dispatch: api.endpoints.dispatchOrder,
  deliver: api.endpoints.markOrderDelivered,
  not_collected: api.endpoints.markOrderNotCollected,
};

interface OrderResponse {
  data?: StaffOrder;
  error?: RequestError;
}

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
): AppThunk<Promise<OrderResponse>> {
  return async dispatch => {
    const response = await dispatch(
      statusEndpoints[action].initiate({ id: orderId }, { track: false }),
    );
    if (response.data) {
      dispatch(storeQueueOrder(response.data));
    }
    return response;
  };
}

/** Stores a refund's response. `successMessage` is shown only if PayPal has completed the refund. */
function reportRefund(
  response: OrderResponse,
  successMessage: string,
): AppThunk<OrderResponse> {
  return dispatch => {
    if (response.data) {
      dispatch(storeQueueOrder(response.data));
      if (response.data.isRefundPending) {
        showToast(i18n.t('queue.refundStarted'), 'info');
      } else {
        showToast(successMessage);
      }
    }
    return response;
  };
}

export function rejectOrder(
  orderId: string,
  reason: string,
  successMessage: string,
): AppThunk<Promise<OrderResponse>> {
  return async dispatch => {
    const request = api.endpoints.rejectOrder.initiate(
      { id: orderId, refundRequest: { reason } },
      { track: false },
    );
    return dispatch(reportRefund(await dispatch(request), successMessage));
  };
}

export function refundOrderLine(
  orderId: string,
  newLineRefund: NewLineRefund,
  successMessage: string,
): AppThunk<Promise<OrderResponse>> {
  return async dispatch => {
    const request = api.endpoints.refundOrderLine.initiate(
      { id: orderId, newLineRefund },
      { track: false },
    );
    return dispatch(reportRefund(await dispatch(request), successMessage));
  };
}
