import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useFormatters } from '../../i18n/formatters';
import type { ScreenProps } from '../../types/navigation';
import { ApprovalPage } from '../payment/ApprovalPage';
import { PaymentStatusCard } from '../payment/PaymentStatusCard';
import { usePayment } from '../payment/usePayment';

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactNode {
  const { orderId, approval, totalCents } = route.params;
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useStackNavigation();
  const { step, isCapturing, capturePayment, handleNavigation } = usePayment(
    orderId,
    approval,
  );
  return (
    <Screen>
      <ScreenHeader
        title={t('payment.title')}
        subtitle={t('payment.subtitle', { total: formatPrice(totalCents) })}
        leading={
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        }
      />
      {step.name === 'approval' && (
        <ApprovalPage
          orderId={orderId}
          url={approval.approvalUrl}
          onNavigate={handleNavigation}
        />
      )}
      {step.name === 'checking' && (
        <PaymentStatusCard
          title={t('payment.checking.title')}
          message={t(
            isCapturing
              ? 'payment.checking.capturing'
              : 'payment.checking.delayed',
          )}
        >
          {!isCapturing && (
            <Button
              label={t('payment.checking.checkAgain')}
              icon="refresh"
              variant="secondary"
              onPress={capturePayment}
            />
          )}
        </PaymentStatusCard>
      )}
      {step.name === 'failure' && (
        <PaymentStatusCard
          icon="close"
          tone="danger"
          title={t('payment.failureTitle')}
          message={step.message}
        >
          <Button label={t('payment.backToCart')} onPress={navigation.goBack} />
        </PaymentStatusCard>
      )}
    </Screen>
  );
}
