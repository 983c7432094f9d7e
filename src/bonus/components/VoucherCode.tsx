import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Redemption } from '../../api';
import { CodeSquares } from '../../components/CodeSquares';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useVouchers } from '../../store/cachedQueries';
import { useAppDispatch } from '../../store/hooks';
import { voucherShown } from '../../store/slices/bonusSlice';

interface VoucherCodeProps {
  voucher: Redemption;
  /** Called when `voucher` leaves the list of unused vouchers. */
  onUsed: () => void;
}

export function VoucherCode({ voucher, onUsed }: VoucherCodeProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unusedVouchers = useVouchers().data?.data ?? [];
  const isListed = unusedVouchers.some(({ id }) => id === voucher.id);
  // A new voucher is not listed until the list has been refetched.
  const wasListedRef = useRef(false);
  const handleUsed = useEffectEvent(onUsed);

  useEffect(() => {
    dispatch(voucherShown(voucher.id));
  }, [dispatch, voucher.id]);

  useEffect(() => {
    if (wasListedRef.current && !isListed) {
      handleUsed();
    }
    wasListedRef.current = isListed;
  }, [isListed]);

  return (
    <>
      <Column>
        <Text variant="bodyStrong" color="success" align="center">
          {t('bonus.redeemedTitle')}
        </Text>
        <Text variant="title" role="heading" align="center">
          {voucher.rewardName}
        </Text>
      </Column>
      <CodeSquares code={voucher.code} />
      <Text color="textSecondary" align="center">
        {t('bonus.redeemedMessage')}
      </Text>
    </>
  );
}
