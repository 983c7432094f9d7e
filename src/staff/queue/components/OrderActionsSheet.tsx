import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffOrder } from '../../../api';
import { ActionSheet } from '../../../components/ActionSheet';
import { Divider } from '../../../components/Divider';
import { Column } from '../../../components/Layout';
import { actionIcons } from '../actionIcons';
import { listSecondaryActions, type SecondaryAction } from '../orderActions';
import { formatOrderTitle, getActionTextKey } from '../orderText';
import type { OrderOverlayProps } from '../useOrderDisclosure';
import { OrderLineText } from './OrderLineText';

interface OrderActionsSheetProps extends OrderOverlayProps {
  onSelect: (action: SecondaryAction, order: StaffOrder) => void;
}

export function OrderActionsSheet({
  order,
  isOpen,
  onClose,
  onSelect,
}: OrderActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionSheet
      sheet={{ isOpen, close: onClose }}
      title={formatOrderTitle(order)}
      actions={listSecondaryActions(order).map(action => ({
        icon: actionIcons[action],
        title: t(`queue.action.${getActionTextKey(order, action)}`),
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
