import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffOrder } from '../../../api';
import { ActionSheet } from '../../../components/ActionSheet';
import { Divider } from '../../../components/Divider';
import type { IconName } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { formatOrderTitle } from '../orderText';
import { listSecondaryActions, type SecondaryAction } from '../queueRules';
import type { OrderDisclosure } from '../useOrderDisclosure';
import { OrderLineText } from './OrderLineText';

const actionIcons: Record<SecondaryAction, IconName> = {
  refund_line: 'bag-remove-outline',
  not_collected: 'time-outline',
  reject: 'close-circle-outline',
};

interface OrderActionsSheetProps {
  disclosure: OrderDisclosure;
  onSelect: (action: SecondaryAction, order: StaffOrder) => void;
}

export function OrderActionsSheet({
  disclosure,
  onSelect,
}: OrderActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const order = disclosure.value;
  if (!order) {
    return null;
  }
  return (
    <ActionSheet
      sheet={disclosure}
      title={formatOrderTitle(order)}
      actions={listSecondaryActions(order).map(action => ({
        icon: actionIcons[action],
        title: t(`queue.action.${action}`),
        subtitle: t(`queue.actionHint.${action}`),
        onPress: () => onSelect(action, order),
      }))}
    >
      <Column gap="xs">
        {order.lines.map(line => (
          <OrderLineText key={line.id} line={line} />
        ))}
      </Column>
      <Divider />
    </ActionSheet>
  );
}
