import { toFailure } from '../../errors/failure';
import type { Http } from '../../api/http';
import { checkIfLost } from '../../api/lost-answer';
import { getMe } from '../../api/session';
import { deleteMe, EXPORT_FILE, getExport } from '../../api/settings';
import { i18n } from '../../i18n/i18n';
import { handOver } from '../../storage/hand-over';
import { server } from '../server';

const isSessionGone = (http: Http): Promise<boolean> =>
  getMe(http).then(
    () => false,
    (error) => toFailure(error).code === 'unauthenticated',
  );

export const { useExportDataMutation, useDeleteAccountMutation } = server.injectEndpoints({
  endpoints: (build) => ({
    exportData: build.mutation<null, void>({
      query:
        () =>
        async (http, { lifetime }) => {
          const json = JSON.stringify(await getExport(http), null, 2);
          // Whoever holds the phone after a sign-out must not be handed it.
          if (!lifetime.aborted) await handOver(EXPORT_FILE, json);
        },
    }),
    deleteAccount: build.mutation<null, void>({
      query:
        () =>
        async (http, { account }) => {
          const notice = { toast: i18n.t('settings:deletion.done') };
          await account.expectEnd(notice);
          try {
            await checkIfLost(deleteMe(http), () => isSessionGone(http));
          } catch (error) {
            await account.expectEnd(null);
            throw error;
          }
          await account.end(notice);
        },
    }),
  }),
});
