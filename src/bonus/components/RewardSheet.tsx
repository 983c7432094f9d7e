import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Redemption, Reward } from '../../api';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { OwnerImage } from '../../components/Thumbnail';
import { showErrorToast, showToast } from '../../components/Toast';
import type { Disclosure } from '../../components/useDisclosure';
import { useRedemption } from '../useRedemption';
import { VoucherCode } from './VoucherCode';

export type RewardSheetContent =
  | { step: 'confirm'; reward: Reward; remainingPoints: number }
  | { step: 'voucher'; voucher: Redemption };

/** Asks before redeeming a reward, then shows the voucher's code. */
export function RewardSheet({
  sheet,
}: {
  sheet: Disclosure<RewardSheetContent>;
}): ReactNode {
  const { t } = useTranslation();
  const { isRedeeming, redeemReward } = useRedemption();
  const content = sheet.value;

  async function confirmRedemption(reward: Reward): Promise<void> {
    try {
      sheet.open({ step: 'voucher', voucher: await redeemReward(reward) });
    } catch (error) {
      showErrorToast(error);
      sheet.close();
    }
  }

  function handleVoucherUsed(): void {
    sheet.close();
    showToast(t('bonus.voucherUsed'));
  }

  if (!content) {
    return null;
  }
  const isConfirming = content.step === 'confirm';
  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t(isConfirming ? 'bonus.redeem' : 'bonus.redeemedTitle')}
      hero={
        <OwnerImage
          owner={isConfirming ? content.reward : content.voucher}
          fallback="gift-box"
          style={styles.hero}
        />
      }
      footer={
        isConfirming ? (
          <Button
            label={t('bonus.confirm', {
              points: t('common.pointCount', {
                count: content.reward.pointCost,
              }),
            })}
            isBusy={isRedeeming}
            onPress={() => confirmRedemption(content.reward)}
          />
        ) : (
          <Button label={t('common.done')} onPress={sheet.close} />
        )
      }
    >
      {isConfirming ? (
        <Confirmation {...content} />
      ) : (
        <VoucherCode
          key={content.voucher.id}
          voucher={content.voucher}
          onUsed={handleVoucherUsed}
        />
      )}
    </Sheet>
  );
}

function Confirmation({
  reward,
  remainingPoints,
}: {
  reward: Reward;
  remainingPoints: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="xs">
        <Text variant="title" role="heading">
          {reward.name}
        </Text>
        {reward.description !== '' && (
          <Text color="textSecondary">{reward.description}</Text>
        )}
      </Column>
      <Notice
        tone="primary"
        icon="gift"
        message={t('bonus.confirmMessage', {
          points: t('common.pointCount', { count: remainingPoints }),
        })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { height: 190 },
});
