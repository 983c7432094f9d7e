import type { Reward } from '../api';

/** Returns the cheapest reward in stock that `pointBalance` does not reach. `rewards` is sorted by cost. */
export function findNextReward(
  rewards: Reward[],
  pointBalance: number,
): Reward | undefined {
  return rewards.find(
    ({ pointCost, stock }) => pointCost > pointBalance && stock !== 0,
  );
}
