import type { ReportRequest, Warning } from '@bottle/protocol/reports';
import { createSlice } from '@reduxjs/toolkit';
import { getWarnings, postReport, postWarningRead } from '../api/moderation';
import type { RootState } from './store';
import { createThunk, type AppThunk } from './thunk';

interface ModerationState {
  warnings: Warning[];
  /** Hidden at once, so that a warning can't trap a member who is offline. */
  readIds: string[];
}

export const sendReport: AppThunk<void, ReportRequest> = createThunk(
  'moderation/sendReport',
  async (report, { extra }) => {
    await postReport(extra.http, report);
  },
);

export const loadWarnings: AppThunk<Warning[]> = createThunk(
  'moderation/loadWarnings',
  async (_, { extra }) => (await getWarnings(extra.http)).warnings,
);

export const acknowledgeWarning: AppThunk<void, string> = createThunk(
  'moderation/acknowledgeWarning',
  (id, { extra }) => postWarningRead(extra.http, id),
);

const initialState: ModerationState = { warnings: [], readIds: [] };

export const moderationSlice = createSlice({
  name: 'moderation',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(loadWarnings.fulfilled, (state, { payload }) => {
        state.warnings = payload;
      })
      .addCase(acknowledgeWarning.pending, (state, { meta }) => {
        state.readIds.push(meta.arg);
      }),
});

export const selectWarning = ({ moderation }: RootState): Warning | undefined =>
  moderation.warnings.find(({ id }) => !moderation.readIds.includes(id));
