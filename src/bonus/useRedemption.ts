import { v4 as createUuid } from 'uuid';
import { useRedeemRewardMutation, type Redemption, type Reward } from '../api';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  redemptionStarted,
  selectRedemptionAttempts,
} from '../store/slices/bonusSlice';

interface RedemptionController {
  isRedeeming: boolean;
  /** Resolves to an unused voucher, or rejects with the request's error. */
  redeemReward: (reward: Reward) => Promise<Redemption>;
}

export function useRedemption(): RedemptionController {
  const dispatch = useAppDispatch();
  const attempts = useAppSelector(selectRedemptionAttempts);
  const [createRedemption, { isLoading }] = useRedeemRewardMutation();

  function sendRedemption(reward: Reward, id: string): Promise<Redemption> {
    const attempt = { id, rewardId: reward.id };
    dispatch(redemptionStarted(attempt));
    return createRedemption({
      newRedemption: { ...attempt, expectedPointCost: reward.pointCost },
    }).unwrap();
  }

  async function redeemReward(reward: Reward): Promise<Redemption> {
    const attempt = attempts.find(({ rewardId }) => rewardId === reward.id);
    const voucher = await sendRedemption(reward, attempt?.id ?? createUuid());
    // An attempt outlives its voucher when staff read the code from the list.
    return voucher.status === 'used'
      ? sendRedemption(reward, createUuid())
      : voucher;
  }

  return { isRedeeming: isLoading, redeemReward };
}
