import {
  conversation,
  conversationPage,
  conversationsQuery,
  messagePage,
  messagesQuery,
  readRequest,
  revealCard,
} from '@bottle/protocol/conversations';
import { idParams } from '@bottle/protocol/fields';
import { openAnswer } from '@bottle/protocol/ocean';
import type { FastifyReply } from 'fastify';
import { databaseScope, transact, type Tx } from '../context/transaction';
import type { Topic } from '../http/topic';
import type { Caller } from '../members/sessions';
import { applyBlock, blockPartner } from './blocking';
import { removeCardsShownTo } from './card-removal';
import { previewCard, readCardPhoto } from './cards';
import { checkDueConversations } from './check-due';
import { closeForShutOut } from './closing';
import { hideConversation, leaveConversation } from './leaving';
import { listMessages } from './messages';
import { openBottle } from './opening';
import { updateOutgoingNotices } from './outgoing-notices';
import { personalData } from './personal-data';
import { markRead } from './reading';
import type { Participant } from './sides';
import { transactInTurn } from './turns';
import { listConversations, viewConversation } from './views';

type OwnRequest = { caller: Caller; params: { id: string } };

function participantOf({ caller, params }: OwnRequest): Participant {
  return { conversationId: params.id, memberId: caller.id };
}

export const conversations: Topic = {
  routes(api, context) {
    /** Changes one of the caller's conversations, and answers 204. */
    async function act(
      request: OwnRequest,
      reply: FastifyReply,
      change: (tx: Tx, participant: Participant) => Promise<void>,
    ): Promise<FastifyReply> {
      await transactInTurn(context, request.caller.id, (tx) => change(tx, participantOf(request)));
      return reply.code(204).send();
    }

    api.post(
      '/bottles/:id/open',
      {
        schema: {
          summary: 'Open the held bottle',
          params: idParams,
          response: { 200: openAnswer },
        },
      },
      async ({ caller, params }) => {
        const hold = { bottleId: params.id, finderId: caller.id };
        return { conversationId: await transact(context, (tx) => openBottle(tx, hold)) };
      },
    );

    api.get(
      '/conversations',
      {
        schema: {
          summary: "The caller's conversations, newest first",
          querystring: conversationsQuery,
          response: { 200: conversationPage },
        },
      },
      ({ caller, query }) => listConversations(databaseScope(context), caller.id, query.cursor),
    );

    api.get(
      '/conversations/:id',
      {
        schema: { summary: 'One conversation', params: idParams, response: { 200: conversation } },
      },
      (request) => viewConversation(databaseScope(context), participantOf(request)),
    );

    api.get(
      '/conversations/:id/messages',
      {
        schema: {
          summary: 'A page of messages, oldest first',
          params: idParams,
          querystring: messagesQuery,
          response: { 200: messagePage },
        },
      },
      async (request) => ({
        messages: await listMessages(databaseScope(context), participantOf(request), request.query),
      }),
    );

    api.get(
      '/conversations/:id/photo',
      { schema: { summary: "The partner's photo as a JPEG, after the reveal", params: idParams } },
      async (request, reply) => {
        const photo = await readCardPhoto(databaseScope(context), participantOf(request));
        return reply.type('image/jpeg').send(photo);
      },
    );

    api.get(
      '/me/card',
      {
        schema: {
          summary: "The caller's own card, as a partner would get it",
          response: { 200: revealCard },
        },
      },
      ({ caller }) => previewCard(databaseScope(context), caller.id),
    );

    api.post(
      '/conversations/:id/read',
      {
        schema: {
          summary: "Move the caller's read position forward",
          params: idParams,
          body: readRequest,
        },
      },
      (request, reply) => act(request, reply, (tx, who) => markRead(tx, who, request.body)),
    );

    api.post(
      '/conversations/:id/leave',
      { schema: { summary: 'Close a conversation for both', params: idParams } },
      (request, reply) => act(request, reply, leaveConversation),
    );

    api.post(
      '/conversations/:id/block',
      { schema: { summary: 'Block the partner, and close it if it is active', params: idParams } },
      (request, reply) => act(request, reply, blockPartner),
    );

    api.delete(
      '/conversations/:id',
      { schema: { summary: 'Hide a closed conversation from the caller', params: idParams } },
      (request, reply) => act(request, reply, hideConversation),
    );
  },
  frequentJobs: { checkDueConversations },
  hooks: {
    memberShutOut: closeForShutOut,
    memberBlocked: applyBlock,
    memberBanned: removeCardsShownTo,
    noticesDue: updateOutgoingNotices,
  },
  personalData,
};
