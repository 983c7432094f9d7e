import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

interface RedemptionAttempt {
  id: string;
  rewardId: string;
}

interface BonusState {
  /** At most one per reward, kept until its voucher was shown, so that a retry repeats its `id`. */
  attempts: RedemptionAttempt[];
}

const initialState: BonusState = { attempts: [] };

export const bonusSlice = createSlice({
  name: 'bonus',
  initialState,
  reducers: {
    redemptionStarted(state, { payload }: PayloadAction<RedemptionAttempt>) {
      state.attempts = state.attempts
        .filter(({ rewardId }) => rewardId !== payload.rewardId)
        .concat(payload);
    },
    voucherShown(state, { payload: voucherId }: PayloadAction<string>) {
      state.attempts = state.attempts.filter(({ id }) => id !== voucherId);
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectRedemptionAttempts: state => state.attempts,
  },
});

export const { redemptionStarted, voucherShown } = bonusSlice.actions;
export const { selectRedemptionAttempts } = bonusSlice.selectors;
