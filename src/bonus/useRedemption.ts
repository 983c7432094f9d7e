import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { useRedeemRewardMutation, type Redemption, type Reward } from '../api';
import { showErrorToast } from '../components/Toast';

interface RedemptionController {
  isRedeeming: boolean;
  /** Resolves to the voucher, or to undefined after showing why there is none. */
  redeemReward: (reward: Reward) => Promise<Redemption | undefined>;
}

export function useRedemption(): RedemptionController {
  const [sendRedemption, { isLoading }] = useRedeemRewardMutation();
  // An id is kept until its voucher arrives, so that a retry after a lost response redeems once.
  const idsByRewardId = useRef(new Map<string, string>());

  async function redeemReward(reward: Reward): Promise<Redemption | undefined> {
    const id = idsByRewardId.current.get(reward.id) ?? createUuid();
    idsByRewardId.current.set(reward.id, id);
    const { data: voucher, error } = await sendRedemption({
      newRedemption: {
        id,
        rewardId: reward.id,
        expectedPointCost: reward.pointCost,
      },
    });
    if (voucher) {
      idsByRewardId.current.delete(reward.id);
    } else {
      showErrorToast(error);
    }
    return voucher;
  }

  return { isRedeeming: isLoading, redeemReward };
}
