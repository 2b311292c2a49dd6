import { device, preferences, preferencesChange } from '@bottle/protocol/preferences';
import { databaseScope, transact } from '../context/transaction';
import type { Topic } from '../http/topic';
import { forgetDevice, registerDevice } from './devices';
import { personalData } from './personal-data';
import { changePreferences, readPreferences } from './preferences';
import { noticeMail, sendMails } from './send-mails';
import { sendPushes } from './send-pushes';
import { unsubscribePages } from './unsubscribe-pages';

export const notices: Topic = {
  routes(api, context) {
    api.get(
      '/me/preferences',
      {
        config: { access: 'joining' },
        schema: { summary: 'Language and notifications', response: { 200: preferences } },
      },
      ({ caller }) => readPreferences(databaseScope(context), caller),
    );

    api.put(
      '/me/preferences',
      {
        config: { access: 'joining' },
        schema: {
          summary: 'Change the language, mail or skipped languages',
          body: preferencesChange,
        },
      },
      async ({ caller, body }, reply) => {
        await transact(context, (tx) => changePreferences(tx, caller.id, body));
        return reply.code(204).send();
      },
    );

    api.put(
      '/me/device',
      { schema: { summary: "Send pushes to this session's device", body: device } },
      async ({ caller, body }, reply) => {
        await transact(context, (tx) => registerDevice(tx, caller, body));
        return reply.code(204).send();
      },
    );

    api.delete(
      '/me/device',
      { schema: { summary: "Stop pushes to this session's device" } },
      async ({ caller }, reply) => {
        await forgetDevice(databaseScope(context), caller);
        return reply.code(204).send();
      },
    );
  },
  unguarded: unsubscribePages,
  frequentJobs: { sendPushes, sendMails },
  mailComposers: { notices: noticeMail },
  personalData,
};
