import { deleteMe, getExport } from '../api/settings';
import { i18n } from '../i18n/i18n';
import { handOver } from '../storage/hand-over';
import { createThunk, type AppThunk } from './thunk';

const EXPORT_FILE = 'bottle-data.json';

export const exportData: AppThunk = createThunk('privacy/export', async (_, { extra }) => {
  const data = await getExport(extra.http);
  await handOver(EXPORT_FILE, JSON.stringify(data, null, 2), extra.lifetime);
});

export const deleteAccount: AppThunk = createThunk('privacy/delete', async (_, { extra }) => {
  await deleteMe(extra.http);
  await extra.account.end({ toast: i18n.t('settings:deletion.done') });
});
