import { useEffect, type ReactNode } from 'react';
import type { PaymentWebViewProps } from '../../src/services/types';

/** A page cannot observe an iframe's navigation, so the fake approval page posts its target URL. */
export function PaymentFrame({
  url,
  onNavigate,
  onLoad,
}: PaymentWebViewProps): ReactNode {
  useEffect(() => {
    function handleMessage({
      data,
    }: MessageEvent<{ navigationUrl?: string }>): void {
      if (data.navigationUrl) {
        onNavigate(data.navigationUrl);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onNavigate]);

  return (
    <iframe
      title="Payment"
      src={url}
      onLoad={onLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}
