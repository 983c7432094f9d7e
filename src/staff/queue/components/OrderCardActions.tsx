import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StaffOrder } from '../../../api';
import { Button, type ButtonProps } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { radii, spacing } from '../../../theme';
import { buttonRowStyles } from '../../buttonRowStyles';
import { findNextStep, type OrderCardHandlers } from '../orderActions';
import { getActionTextKey } from '../orderText';
import { NextStepButton } from './NextStepButton';

interface OrderCardActionsProps {
  order: StaffOrder;
  hasWarnings: boolean;
  handlers: OrderCardHandlers;
}

/** The next step, and beside it the exception that is likely for this order. */
export function OrderCardActions({
  order,
  hasWarnings,
  handlers,
}: OrderCardActionsProps): ReactNode {
  const { t } = useTranslation();
  const step = findNextStep(order);
  if (!step) {
    return null;
  }

  function findSecondaryButton(): ButtonProps | undefined {
    if (order.allowedActions.includes('not_collected')) {
      return {
        label: t(`queue.action.${getActionTextKey(order, 'not_collected')}`),
        onPress: () =>
          handlers.onConfirmChange({ order, action: 'not_collected' }),
      };
    }
    if (
      order.allowedActions.includes('reject') &&
      (step === 'accept' || hasWarnings)
    ) {
      return {
        label: t('queue.action.reject'),
        onPress: () => handlers.onReject(order),
      };
    }
    return undefined;
  }

  const secondaryButton = findSecondaryButton();
  return (
    <Row wrap gap="sm" style={styles.row}>
      {secondaryButton && (
        <Button
          {...secondaryButton}
          variant="secondary"
          style={[styles.button, buttonRowStyles.secondary]}
        />
      )}
      <NextStepButton
        order={order}
        action={step}
        handlers={handlers}
        style={[styles.button, buttonRowStyles.main]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 'auto' },
  button: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    boxShadow: 'none',
  },
});
