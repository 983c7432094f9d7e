import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StaffOrder } from '../../../api';
import { Divider } from '../../../components/Divider';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { spacing } from '../../../theme';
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
  const { isOpen, close, value: order } = disclosure;
  if (!order) {
    return null;
  }
  return (
    <Sheet isOpen={isOpen} onClose={close} title={formatOrderTitle(order)}>
      <Column gap="xs">
        {order.lines.map(line => (
          <OrderLineText key={line.id} line={line} />
        ))}
      </Column>
      <Divider />
      <Column style={styles.actions}>
        {listSecondaryActions(order).map(action => (
          <ListRow
            key={action}
            title={t(`queue.action.${action}`)}
            subtitle={t(`queue.actionHint.${action}`)}
            leading={
              <IconCircle
                icon={actionIcons[action]}
                tone={action === 'reject' ? 'danger' : 'primary'}
              />
            }
            onPress={() => {
              close();
              onSelect(action, order);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.md },
});
