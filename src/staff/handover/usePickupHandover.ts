import { useState } from 'react';
import {
  getErrorCode,
  getErrorDetails,
  useHandOverOrderMutation,
  type HandoverRequest,
  type RequestError,
  type StaffOrder,
} from '../../api';
import { useAttemptIds } from './useAttemptIds';

export interface PickupResult {
  order: StaffOrder;
  outcome: 'collected' | 'delivered' | 'collectedWithoutCode' | 'notReady';
}

interface PickupState {
  result?: PickupResult;
  error?: RequestError;
}

interface PickupHandover extends PickupState {
  isBusy: boolean;
  submitCode: (code: string) => Promise<void>;
  /** Hands over the order of the last code, although it is not ready. */
  completeMissingSteps: () => Promise<void>;
  showCollectedOrder: (order: StaffOrder) => void;
  resetState: () => void;
}

function toPickupState({
  data,
  error,
}: {
  data?: StaffOrder;
  error?: RequestError;
}): PickupState {
  if (data) {
    const outcome = data.status === 'delivered' ? 'delivered' : 'collected';
    return { result: { order: data, outcome } };
  }
  const { order } = getErrorDetails(error);
  return order && getErrorCode(error) === 'order_not_ready'
    ? { result: { order, outcome: 'notReady' } }
    : { error };
}

export function usePickupHandover(branchId: string): PickupHandover {
  const [handOverOrder, { isLoading, originalArgs }] =
    useHandOverOrderMutation();
  const [state, setState] = useState<PickupState>({});
  const { getAttemptId, finishAttempt } = useAttemptIds();

  async function sendRequest(request: HandoverRequest): Promise<void> {
    const response = await handOverOrder({
      handoverRequest: { ...request, attemptId: getAttemptId(request.code) },
    });
    if (response.data) {
      finishAttempt(request.code);
    }
    setState(toPickupState(response));
  }

  return {
    ...state,
    isBusy: isLoading,
    async submitCode(code) {
      setState({});
      await sendRequest({ code, branchId });
    },
    async completeMissingSteps() {
      if (originalArgs) {
        await sendRequest({
          ...originalArgs.handoverRequest,
          completeMissingSteps: true,
        });
      }
    },
    showCollectedOrder: order =>
      setState({ result: { order, outcome: 'collectedWithoutCode' } }),
    resetState: () => setState({}),
  };
}
