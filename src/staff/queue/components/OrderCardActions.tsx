import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StaffOrder } from '../../../api';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { radii, spacing } from '../../../theme';
import { findNextStep } from '../queueRules';
import { NextStepButton } from './NextStepButton';

interface OrderCardActionsProps {
  order: StaffOrder;
  isDoubleTap: () => boolean;
  onReject: (order: StaffOrder) => void;
}

export function OrderCardActions({
  order,
  isDoubleTap,
  onReject,
}: OrderCardActionsProps): ReactNode {
  const { t } = useTranslation();
  const step = findNextStep(order);
  if (!step) {
    return null;
  }
  return (
    <Row wrap gap="sm" style={styles.row}>
      {step === 'accept' && order.allowedActions.includes('reject') && (
        <Button
          label={t('queue.action.reject')}
          variant="secondary"
          onPress={() => onReject(order)}
          style={styles.button}
        />
      )}
      <NextStepButton
        order={order}
        step={step}
        isDoubleTap={isDoubleTap}
        style={[styles.button, styles.nextStep]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 'auto' },
  button: { paddingHorizontal: spacing.lg, borderRadius: radii.input },
  nextStep: { flexGrow: 1, boxShadow: 'none' },
});
