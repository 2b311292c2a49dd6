import type { Conversation, Message, RevealCard } from '@bottle/protocol/conversations';
import { MESSAGE_PAGE } from '@bottle/protocol/limits';
import type { ClientFrame, ServerEvent } from '@bottle/protocol/socket';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { offline, type Call } from '../../testing/fake-server';
import { aMember } from '../../testing/test-app';
import type { Transport } from '../transport';

export const CONVERSATION_ID = '5b0c8f6e-0d3c-4d0b-9f5e-3f1f6c1a7e21';

export const CARD: RevealCard = {
  firstName: 'Léa',
  age: 29,
  photoUrl: `/conversations/${CONVERSATION_ID}/photo`,
  socialLinks: ['https://social.example/lea'],
  bio: 'Swims in the lake all year.',
};

const OWN_CARD: RevealCard = {
  firstName: 'Noah',
  age: 31,
  photoUrl: '/me/photo',
  socialLinks: ['https://social.example/noah'],
  bio: 'Bakes on Sundays.',
};

export const aConversation = (changes: Partial<Conversation> = {}): Conversation => ({
  id: CONVERSATION_ID,
  alias: 'Wave #4821',
  state: 'active',
  bottleText: 'What did you last get by accident?',
  bottleLanguage: 'en',
  bottleIsMine: false,
  bottle: null,
  messageCount: 0,
  unread: 0,
  readSeq: 0,
  news: null,
  myTurn: true,
  underWay: false,
  offerLeaveAt: null,
  closesAt: null,
  reveal: 'none',
  card: null,
  partnerLeft: false,
  closedForSilence: false,
  closingUnseen: false,
  blocked: false,
  reportable: true,
  createdAt: new Date().toISOString(),
  closedAt: null,
  ...changes,
});

type Refusal = Omit<
  Extract<ServerEvent, { type: 'message.rejected' }>,
  'type' | 'conversationId' | 'clientId'
>;

/**
 * The chat's test stand-in: an in-process emitter that replays the server's events for one
 * conversation, with the partner and the network in the test's hands.
 */
export function createChatEmitter() {
  const events = new EventEmitter();
  const conversation = aConversation();
  const conversationId = conversation.id;
  const messages: Message[] = [];
  const heard: ClientFrame[] = [];
  const reads: number[] = [];
  const refusals: Refusal[] = [];
  const nextMarks: Partial<Message>[] = [];
  const network = { online: true, acknowledgementsToLose: 0 };

  const emit = (event: ServerEvent) => void events.emit('event', JSON.stringify(event));

  function store(text: string, clientId?: string, marks = {}): Message {
    const seq = ++conversation.messageCount;
    const createdAt = new Date().toISOString();
    const message = {
      id: randomUUID(),
      seq,
      mine: Boolean(clientId),
      clientId,
      text,
      createdAt,
      ...marks,
    };
    messages.push(message);
    if (clientId) Object.assign(conversation, { readSeq: seq, news: null });
    conversation.unread = seq - conversation.readSeq;
    conversation.myTurn = !clientId;
    return message;
  }

  function answerMessage(text: string, clientId: string): void {
    const repeat = messages.find((message) => message.clientId === clientId);
    const refusal: Refusal | undefined =
      conversation.state === 'closed' ? { code: 'conversation_closed' } : refusals.shift();
    if (refusal && !repeat) {
      return emit({ type: 'message.rejected', conversationId, clientId, ...refusal });
    }
    const message = repeat ?? store(text, clientId, nextMarks.shift());
    const { messageCount } = conversation;
    if (network.acknowledgementsToLose > 0) network.acknowledgementsToLose -= 1;
    else emit({ type: 'message.accepted', conversationId, clientId, message, messageCount });
  }

  function setReveal(side: 'waiting' | 'asked', requested: boolean): void {
    if (conversation.reveal === 'none' || conversation.reveal === side) {
      conversation.reveal = requested ? side : 'none';
    } else if (requested) {
      Object.assign(conversation, { reveal: 'revealed', card: CARD });
    }
    const { reveal, card } = conversation;
    conversation.news =
      side === 'asked' && (reveal === 'asked' || reveal === 'revealed') ? reveal : null;
    emit({ type: 'reveal.state', conversationId, conversation, reveal, card });
  }

  function read(upTo: number, seen = conversation.news): void {
    const seq = Math.min(upTo, conversation.messageCount);
    conversation.readSeq = Math.max(conversation.readSeq, seq);
    conversation.unread = conversation.messageCount - conversation.readSeq;
    if (conversation.unread === 0 && seen === conversation.news) conversation.news = null;
    conversation.closingUnseen = conversation.news === 'closed';
    reads.push(upTo);
    emit({ type: 'conversation.read', conversationId, seq, news: conversation.news });
  }

  function close(by: 'member' | 'partner' | 'silence'): void {
    const partnerLeft = by === 'partner';
    const reveal = conversation.reveal === 'revealed' ? 'revealed' : 'none';
    const closedAt = new Date().toISOString();
    Object.assign(conversation, {
      state: 'closed',
      reveal,
      partnerLeft,
      closedAt,
      closedForSilence: by === 'silence',
      closingUnseen: by !== 'member',
      news: by === 'member' ? null : 'closed',
      myTurn: false,
      closesAt: null,
    });
    if (partnerLeft) emit({ type: 'partner.left', conversationId });
    emit({ type: 'conversation.closed', conversationId, conversation });
  }

  function answer(frame: ClientFrame): void {
    heard.push(frame);
    if (frame.type === 'ping') emit({ type: 'pong' });
    if (frame.type === 'reveal.set') setReveal('waiting', frame.requested);
    if (frame.type === 'message.send') answerMessage(frame.text, frame.clientId);
  }

  function page({ query: { after, before } }: Call): Message[] {
    if (after) return messages.slice(Number(after), Number(after) + MESSAGE_PAGE);
    return messages.slice(0, before ? Number(before) - 1 : undefined).slice(-MESSAGE_PAGE);
  }

  const transport: Transport = (_token, { onFrame, onClose }) => {
    const deliver = (json: string) => void Promise.resolve(json).then(onFrame);
    const cut = () => onClose(1006);
    const isLive = () => events.listeners('event').includes(deliver);

    if (network.online) {
      events.on('event', deliver).on('cut', cut);
      deliver(JSON.stringify({ type: 'ready' }));
    } else {
      void Promise.resolve().then(cut);
    }
    return {
      send: (json) => isLive() && answer(JSON.parse(json)),
      close: () => events.off('event', deliver).off('cut', cut),
    };
  };

  const served = (reply: (call: Call) => unknown) => (call: Call) =>
    network.online ? reply(call) : offline();
  const path = `/conversations/${conversationId}`;
  const routes = {
    'GET /me': served(() =>
      aMember({ activeConversationId: conversation.state === 'active' ? conversationId : null }),
    ),
    [`GET ${path}`]: served(() => conversation),
    [`GET ${path}/messages`]: served((call) => ({ messages: page(call) })),
    [`POST ${path}/leave`]: served(() => close('member')),
    [`POST ${path}/read`]: served(({ body }) => read(body.seq, body.news)),
    [`POST ${path}/block`]: served(() => {
      conversation.blocked = true;
      if (conversation.state === 'active') close('member');
    }),
    'GET /conversations': served(() => ({ conversations: [conversation], nextCursor: null })),
    'GET /me/card': served(() => OWN_CARD),
  };

  return {
    /** For `startApp` and `renderScreen`. */
    options: { transport, routes, params: { conversationId } },
    conversation,
    emit,
    reads,
    readElsewhere: read,
    stored: () => messages.map(({ text }) => text),
    heard: (type: ClientFrame['type']) => heard.filter((frame) => frame.type === type),
    refuseNext: (...next: Refusal[]) => void refusals.push(...next),
    markNext: (marks: Partial<Message>) => void nextMarks.push(marks),
    partner: {
      write(text: string) {
        const message = store(text, undefined, nextMarks.shift());
        emit({ type: 'message.received', conversationId, message, messageCount: message.seq });
      },
      setReveal: (requested: boolean) => setReveal('asked', requested),
      leave: () => close('partner'),
      takeCard() {
        conversation.card = null;
        emit({ type: 'conversation.changed', conversationId, conversation });
      },
    },
    closeForSilence: () => close('silence'),
    reopen() {
      Object.assign(conversation, {
        state: 'active',
        partnerLeft: false,
        closingUnseen: false,
        news: null,
        closedAt: null,
      });
      emit({ type: 'conversation.opened', conversationId, conversation });
    },
    /** As when a backup is restored. */
    forgetAfter(seq: number) {
      messages.length = conversation.messageCount = seq;
      conversation.readSeq = Math.min(conversation.readSeq, seq);
      conversation.unread = seq - conversation.readSeq;
    },
    network: {
      cut() {
        network.online = false;
        events.emit('cut');
      },
      restore: () => void (network.online = true),
      /** The present link stays open, but nothing crosses it any more. */
      silence: () => void events.removeAllListeners('event'),
      loseNextAcknowledgement: () => void (network.acknowledgementsToLose += 1),
    },
  };
}
