import type { VerificationStep } from '@bottle/protocol/verification';
import { createSlice } from '@reduxjs/toolkit';
import { getVerification, postConsent, putFrames } from '../api/verification';
import { mePatched, refreshMe } from './me';
import { createThunk, type AppThunk } from './thunk';

interface VerificationState {
  /** The steps of the attempt in hand, from the consent until its frames are accepted. */
  steps: VerificationStep[] | null;
}

export const loadAttemptsLeft: AppThunk<number> = createThunk(
  'verification/loadAttemptsLeft',
  async (_, { extra }) => (await getVerification(extra.http)).attemptsLeft,
);

export const beginAttempt: AppThunk<VerificationStep[]> = createThunk(
  'verification/beginAttempt',
  async (_, { extra }) => (await postConsent(extra.http)).steps,
);

export const sendFrames: AppThunk<void, string[]> = createThunk(
  'verification/sendFrames',
  async (uris, { dispatch, extra }) => {
    try {
      await putFrames(extra.http, uris);
    } catch (error) {
      // The frames may have arrived even though the answer didn't.
      void dispatch(refreshMe());
      throw error;
    }
    dispatch(mePatched({ verification: 'pending', retake: null }));
  },
);

export const verificationSlice = createSlice({
  name: 'verification',
  initialState: { steps: null } as VerificationState,
  reducers: {
    attemptEnded(state) {
      state.steps = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(beginAttempt.fulfilled, (state, { payload }) => {
      state.steps = payload;
    }),
});

export const { attemptEnded } = verificationSlice.actions;
