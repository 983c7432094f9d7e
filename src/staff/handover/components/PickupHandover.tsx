import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getErrorCode, type StaffOrder } from '../../../api';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useDisclosure } from '../../../components/useDisclosure';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { StatusChangeDialog } from '../../queue/components/StatusChangeDialog';
import type { StatusChange } from '../../queue/orderActions';
import { formatOrderTitle } from '../../queue/orderText';
import { useQueue } from '../../queue/useQueue';
import { usePickupHandover } from '../usePickupHandover';
import { CodeForm } from './CodeForm';
import { CodePrompt } from './CodePrompt';
import { OrderResult } from './OrderResult';
import { ReadyOrdersSheet } from './ReadyOrdersSheet';

interface PickupHandoverProps {
  branchId: string;
  expectedOrderId?: string;
}

export function PickupHandover({
  branchId,
  expectedOrderId,
}: PickupHandoverProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const handover = usePickupHandover(branchId);
  const { data: orders = [], error: queueError } = useQueue(branchId);
  const readyOrders = orders.filter(order =>
    order.allowedActions.includes('collect'),
  );
  const expectedOrder = readyOrders.find(order => order.id === expectedOrderId);
  const ordersSheet = useDisclosure();
  const dialog = useDisclosure<StatusChange>();
  const confirmation = {
    label: t('handover.pickup.completeSteps'),
    onPress: handover.completeMissingSteps,
  };
  // A code is also unknown when a request whose response was lost has handed its order over.
  const isCodeUnknown = getErrorCode(handover.error) === 'pickup_code_unknown';
  const searchAction = {
    label: t('handover.pickup.search'),
    onPress: () => navigation.navigate('QueueSearch', { branchId }),
  };

  function confirmWithoutCode(order: StaffOrder): void {
    dialog.open({ order, action: 'collect' });
  }

  function startWithoutCode(): void {
    Keyboard.dismiss();
    if (expectedOrder) {
      confirmWithoutCode(expectedOrder);
    } else {
      ordersSheet.open();
    }
  }

  function resetHandover(): void {
    // The next code belongs to the next customer.
    if (handover.result) {
      navigation.setParams({ orderId: undefined });
    }
    handover.resetState();
  }

  return (
    <>
      <CodeForm
        label={t('handover.pickup.label')}
        prompt={
          <CodePrompt
            illustrationKey="paper-bag"
            title={
              expectedOrder
                ? formatOrderTitle(expectedOrder)
                : t('handover.pickup.prompt')
            }
            message={t(
              expectedOrder ? 'handover.pickup.prompt' : 'handover.pickup.hint',
            )}
          />
        }
        isBusy={handover.isBusy}
        error={handover.error}
        result={
          handover.result && (
            <OrderResult {...handover.result} expectedOrder={expectedOrder} />
          )
        }
        isInputHidden={handover.result?.outcome === 'collectedWithoutCode'}
        confirmation={
          handover.result?.outcome === 'notReady' ? confirmation : undefined
        }
        onSubmit={handover.submitCode}
        onReset={resetHandover}
        footer={
          <>
            {isCodeUnknown && (
              <Notice
                tone="info"
                message={t('handover.pickup.unknownCodeHint')}
                action={searchAction}
              />
            )}
            <Button
              label={t('handover.withoutCode.open')}
              variant="link"
              size="medium"
              onPress={startWithoutCode}
            />
          </>
        }
      />
      <ReadyOrdersSheet
        disclosure={ordersSheet}
        orders={readyOrders}
        hasQueueError={queueError !== undefined}
        onSelect={confirmWithoutCode}
      />
      <StatusChangeDialog
        disclosure={dialog}
        onChanged={handover.showCollectedOrder}
      />
    </>
  );
}
