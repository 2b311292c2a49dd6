import {
  conversation,
  conversationPage,
  conversationsQuery,
  messagePage,
  messagesQuery,
} from '@bottle/protocol/conversations';
import { idParams } from '@bottle/protocol/fields';
import { reading, transact } from '../database/transaction';
import type { Caller } from '../members/sessions';
import type { Topic } from '../server/topic';
import { readCardPhoto } from './cards';
import { hideConversation, leaveConversation } from './leaving';
import { listMessages } from './messages';
import type { Seat } from './sides';
import { listConversations, viewConversation } from './views';

function seatOf({ caller, params }: { caller: Caller; params: { id: string } }): Seat {
  return { conversationId: params.id, memberId: caller.id };
}

export const conversations: Topic = {
  routes(api, context) {
    api.get(
      '/conversations',
      {
        schema: {
          summary: "The caller's conversations, newest first",
          querystring: conversationsQuery,
          response: { 200: conversationPage },
        },
      },
      ({ caller, query }) => listConversations(reading(context), caller.id, query.cursor),
    );

    api.get(
      '/conversations/:id',
      {
        schema: { summary: 'One conversation', params: idParams, response: { 200: conversation } },
      },
      (request) => viewConversation(reading(context), seatOf(request)),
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
        messages: await listMessages(reading(context), seatOf(request), request.query),
      }),
    );

    api.get(
      '/conversations/:id/photo',
      { schema: { summary: "The partner's photo as a JPEG, after the reveal", params: idParams } },
      async (request, reply) => {
        const photo = await readCardPhoto(reading(context), seatOf(request));
        return reply.type('image/jpeg').send(photo);
      },
    );

    api.post(
      '/conversations/:id/leave',
      { schema: { summary: 'Close a conversation for both', params: idParams } },
      async (request, reply) => {
        await transact(context, (tx) => leaveConversation(tx, seatOf(request)));
        return reply.code(204).send();
      },
    );

    api.delete(
      '/conversations/:id',
      { schema: { summary: 'Hide a closed conversation from the caller', params: idParams } },
      async (request, reply) => {
        await transact(context, (tx) => hideConversation(tx, seatOf(request)));
        return reply.code(204).send();
      },
    );
  },
};
