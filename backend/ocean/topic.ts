import { idParams } from '@bottle/protocol/fields';
import {
  oceanView,
  ownBottles,
  pickupAnswer,
  returnRequest,
  thrownBottle,
  throwRequest,
} from '@bottle/protocol/ocean';
import { databaseScope, transact } from '../context/transaction';
import type { Topic } from '../http/topic';
import { dropNotices } from '../notices/notices';
import { updateBottleAvailability } from './availability';
import { notifyWatchers, recheckCall } from './notify-watchers';
import { pickUpBottle, returnBottle } from './finding';
import { releaseLapsedHolds } from './holds';
import { startNewMonth, recheckNewBottle } from './new-month';
import { listOwnBottles, takeBack } from './own-bottles';
import { personalData } from './personal-data';
import { restoreQuota } from './quotas';
import { changeSkippedLanguages, returnUnreadable } from './skipped-languages';
import { purgeOldFinds, sweepExpiredBottles } from './sweeps';
import { throwBottle } from './throwing';
import { viewOcean } from './view';
import { dropEndedWatches, endWatch, forgiveMissedCalls, startWatch } from './watches';

export const ocean: Topic = {
  routes(api, context) {
    api.get(
      '/ocean',
      {
        schema: { summary: 'Roughly how many bottles can be found', response: { 200: oceanView } },
      },
      ({ caller }) => viewOcean(databaseScope(context), caller.id),
    );

    api.post(
      '/bottles',
      {
        schema: { summary: 'Throw a bottle', body: throwRequest, response: { 200: thrownBottle } },
      },
      ({ caller, body }) => throwBottle(context, caller.id, body),
    );

    api.get(
      '/bottles/mine',
      { schema: { summary: "The fate of the caller's bottles", response: { 200: ownBottles } } },
      async ({ caller }) => ({ bottles: await listOwnBottles(databaseScope(context), caller.id) }),
    );

    api.post(
      '/bottles/mine/read',
      { schema: { summary: 'Say that the caller has seen what became of their bottles' } },
      async ({ caller }, reply) => {
        await dropNotices(databaseScope(context), [caller.id], ['bottle_expired']);
        return reply.code(204).send();
      },
    );

    api.delete(
      '/bottles/:id',
      {
        schema: {
          summary: 'Take a bottle back, or keep an opened one from drifting again',
          params: idParams,
        },
      },
      async ({ caller, params }, reply) => {
        await transact(context, (tx) => takeBack(tx, caller.id, params.id));
        return reply.code(204).send();
      },
    );

    api.post(
      '/bottles/pickup',
      { schema: { summary: 'Find a random bottle and hold it', response: { 200: pickupAnswer } } },
      ({ caller }) => transact(context, (tx) => pickUpBottle(tx, caller.id)),
    );

    api.post(
      '/bottles/:id/return',
      { schema: { summary: 'Throw the held bottle back', params: idParams, body: returnRequest } },
      async ({ caller, params, body }, reply) => {
        const hold = { bottleId: params.id, finderId: caller.id };
        const throwBack = body?.unreadable ? returnUnreadable : returnBottle;
        await transact(context, (tx) => throwBack(tx, hold));
        return reply.code(204).send();
      },
    );

    api.put(
      '/me/watch',
      { schema: { summary: 'Ask to be told when a bottle drifts by' } },
      async ({ caller }, reply) => {
        await transact(context, (tx) => startWatch(tx, caller.id));
        return reply.code(204).send();
      },
    );

    api.delete(
      '/me/watch',
      { schema: { summary: 'Turn the watch off' } },
      async ({ caller }, reply) => {
        await transact(context, (tx) => endWatch(tx, caller.id));
        return reply.code(204).send();
      },
    );
  },
  jobs: {
    releaseLapsedHolds: (context) => releaseLapsedHolds(databaseScope(context)),
    sweepExpiredBottles,
    dropEndedWatches: (context) => dropEndedWatches(databaseScope(context)),
    notifyWatchers,
    startNewMonth,
    purgeOldFinds,
  },
  hooks: {
    standingChanged: updateBottleAvailability,
    memberRejoined: restoreQuota,
    memberReturned: forgiveMissedCalls,
    preferencesChanged: changeSkippedLanguages,
    async noticesDue(tx, due) {
      await recheckCall(tx, due);
      await recheckNewBottle(tx, due);
    },
  },
  personalData,
};
