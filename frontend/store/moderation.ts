import type { ReportRequest } from '@bottle/protocol/reports';
import { postReport } from '../api/moderation';
import { createThunk, type AppThunk } from './thunk';

export const sendReport: AppThunk<void, ReportRequest> = createThunk(
  'moderation/sendReport',
  async (report, { extra }) => {
    await postReport(extra.http, report);
  },
);
