import { FRAME_SIDE } from '@bottle/protocol/picture-sizes';
import {
  consentRequest,
  framesAnswer,
  verificationStatus,
  verificationSteps,
} from '@bottle/protocol/verification';
import { databaseScope, transact } from '../context/transaction';
import type { Topic } from '../http/topic';
import { attemptsLeft, beginAttempt, submitFrames } from './attempts';
import { dropUnreadableFaces } from './lost-key';
import { modelsOf } from './models/model-thread';
import { decideSoon, resumeFaceChecks } from './pending';
import { personalData } from './personal-data';
import { STEP_COUNT } from './steps';
import { pictureReader } from './uploads';

const config = { access: 'joining' } as const;

export const verification: Topic = {
  async routes(api, context) {
    const form = { field: 'frames', count: STEP_COUNT, side: FRAME_SIDE };
    const readFrames = await pictureReader(api, context, form);
    api.addHook('onClose', () => modelsOf(context).close());

    api.get(
      '/me/verification',
      {
        config,
        schema: { summary: 'How many face checks are left', response: { 200: verificationStatus } },
      },
      async ({ caller }) => ({
        attemptsLeft: await attemptsLeft(databaseScope(context), caller.id),
      }),
    );

    api.post(
      '/me/verification',
      {
        config,
        schema: {
          summary: 'Consent to a face check and get its steps',
          body: consentRequest,
          response: { 200: verificationSteps },
        },
      },
      async ({ caller }) => ({ steps: await transact(context, (tx) => beginAttempt(tx, caller)) }),
    );

    api.put(
      '/me/verification',
      {
        config,
        schema: {
          summary: 'Send one `frames` file a step; the result appears in `GET /me`',
          consumes: ['multipart/form-data'],
          response: { 202: framesAnswer },
        },
      },
      async (request, reply) => {
        const frames = await readFrames(request);
        decideSoon(
          context,
          await transact(context, (tx) => submitFrames(tx, request.caller, frames)),
        );
        return reply.code(202).send({ verification: 'pending' });
      },
    );
  },
  jobs: { resumeFaceChecks },
  hooks: { keyReplaced: dropUnreadableFaces },
  personalData,
};
