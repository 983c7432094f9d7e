import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { StaffOrder } from '../../../api';
import { Button } from '../../../components/Button';
import { useDisclosure } from '../../../components/useDisclosure';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { StatusChangeDialog } from '../../queue/components/StatusChangeDialog';
import { formatCustomerName, formatOrderTitle } from '../../queue/orderText';
import { useQueue } from '../../queue/useQueue';
import { usePickupHandover } from '../usePickupHandover';
import { CodeForm } from './CodeForm';
import { CodePrompt } from './CodePrompt';
import { OrderResult } from './OrderResult';
import { ReadyOrdersSheet } from './ReadyOrdersSheet';
import { UnconfirmedResult } from './UnconfirmedResult';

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
  const { data: orders = [] } = useQueue(branchId);
  const readyOrders = orders.filter(order =>
    order.allowedActions.includes('collect'),
  );
  const expectedOrder = readyOrders.find(order => order.id === expectedOrderId);
  const ordersSheet = useDisclosure();
  const dialog = useDisclosure<StaffOrder>();
  const confirmation = {
    label: t('handover.pickup.completeSteps'),
    onPress: handover.completeMissingSteps,
  };

  function startWithoutCode(): void {
    Keyboard.dismiss();
    if (expectedOrder) {
      dialog.open(expectedOrder);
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

  function renderResult(): ReactNode {
    if (handover.isPossiblyCollected) {
      return <UnconfirmedResult branchId={branchId} />;
    }
    return (
      handover.result && (
        <OrderResult {...handover.result} expectedOrder={expectedOrder} />
      )
    );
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
        error={handover.isPossiblyCollected ? undefined : handover.error}
        result={renderResult()}
        isInputHidden={handover.result?.outcome === 'collectedWithoutCode'}
        confirmation={
          handover.result?.outcome === 'notReady' ? confirmation : undefined
        }
        onSubmit={handover.submitCode}
        onReset={resetHandover}
        footer={
          <Button
            label={t('handover.withoutCode.open')}
            variant="link"
            size="medium"
            onPress={startWithoutCode}
          />
        }
      />
      <ReadyOrdersSheet
        disclosure={ordersSheet}
        orders={readyOrders}
        onSelect={dialog.open}
      />
      {dialog.value && (
        <StatusChangeDialog
          isOpen={dialog.isOpen}
          orderId={dialog.value.id}
          action="collect"
          icon="bag-check-outline"
          title={t('handover.withoutCode.title', {
            number: dialog.value.orderNumber,
          })}
          message={t('handover.withoutCode.message', {
            name: formatCustomerName(dialog.value),
          })}
          confirmLabel={t('handover.withoutCode.confirm')}
          onClose={dialog.close}
          onChanged={handover.showCollectedOrder}
        />
      )}
    </>
  );
}
