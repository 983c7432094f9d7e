import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { api } from '../../api';
import { Button } from '../../components/Button';
import { DockedBar } from '../../components/DockedBar';
import { Column } from '../../components/Layout';
import { openLink } from '../../components/openLink';
import { showErrorToast, showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { getPaymentOutcome } from './paymentOutcome';
import { PaymentStatusCard } from './PaymentStatusCard';

const loadTimeoutMs = 15_000;

type PageStatus = 'loading' | 'loaded' | 'failed' | 'inBrowser';

interface ApprovalPageProps {
  orderId: string;
  url: string;
  onNavigate: (url: string) => boolean;
}

/** PayPal's page in a web view. PayPal does not support web views, so the browser is always offered. */
export function ApprovalPage({
  orderId,
  url,
  onNavigate,
}: ApprovalPageProps): ReactNode {
  const { t } = useTranslation();
  const { PaymentWebView } = useServices();
  const [status, setStatus] = useState<PageStatus>('loading');

  useEffect(() => {
    if (status !== 'loading') {
      return;
    }
    const timer = setTimeout(() => setStatus('failed'), loadTimeoutMs);
    return () => clearTimeout(timer);
  }, [status]);

  const browserButton = (
    <Button
      label={t('payment.openInBrowser')}
      icon="open-outline"
      variant="link"
      size="medium"
      onPress={() => {
        setStatus('inBrowser');
        openLink(url);
      }}
    />
  );

  if (status === 'inBrowser') {
    return (
      <BrowserApproval
        orderId={orderId}
        onCancel={() => setStatus('loading')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <PaymentStatusCard
        icon="cloud-offline-outline"
        tone="warning"
        title={t('payment.loadFailure.title')}
        message={t('payment.loadFailure.message')}
      >
        <Button
          label={t('common.retry')}
          icon="refresh"
          onPress={() => setStatus('loading')}
        />
        {browserButton}
      </PaymentStatusCard>
    );
  }
  return (
    <>
      <Column fill>
        <PaymentWebView
          url={url}
          onNavigate={onNavigate}
          // Android reports a load after an error too.
          onLoad={() =>
            setStatus(previous =>
              previous === 'loading' ? 'loaded' : previous,
            )
          }
          onError={() => setStatus('failed')}
        />
        {status === 'loading' && (
          <View style={StyleSheet.absoluteFill}>
            <PaymentStatusCard
              title={t('payment.loading.title')}
              message={t('payment.loading.message')}
            />
          </View>
        )}
      </Column>
      <DockedBar>{browserButton}</DockedBar>
    </>
  );
}

function BrowserApproval({
  orderId,
  onCancel,
}: {
  orderId: string;
  onCancel: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [fetchOrder, { isFetching }] = api.endpoints.getOrder.useLazyQuery();

  async function checkPayment(): Promise<void> {
    const { data: order, error } = await fetchOrder({ id: orderId });
    if (error) {
      showErrorToast(error);
    } else if (order && getPaymentOutcome(order) === 'unapproved') {
      showToast(t('payment.browser.unapproved'), 'info');
    }
  }

  return (
    <PaymentStatusCard
      icon="globe-outline"
      title={t('payment.browser.title')}
      message={t('payment.browser.message')}
    >
      <Button
        label={t('payment.browser.check')}
        isBusy={isFetching}
        onPress={checkPayment}
      />
      <Button
        label={t('payment.browser.payInApp')}
        variant="secondary"
        onPress={onCancel}
      />
    </PaymentStatusCard>
  );
}
