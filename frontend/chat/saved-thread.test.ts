import { createMemberStorage } from '../storage/storage';
import { selectDraft } from '../store/conversation/slice';
import { TOKEN } from '../testing/test-app';
import { CONVERSATION_ID as conversationId, createChatEmitter } from './testing/chat-emitter';
import { startChat } from './testing/start-chat';

const createdAt = '2027-01-05T10:00:00.000Z';
const written = { conversationId, writtenAt: createdAt };

const SAVED_BY_0_1 = {
  conversation: {
    id: conversationId,
    thread: {
      summary: {
        id: conversationId,
        alias: 'Wave #4821',
        state: 'active',
        bottleText: 'What did you last get by accident?',
        bottleIsMine: false,
        messageCount: 2,
        reveal: 'asked',
        card: null,
        partnerLeft: false,
        reportable: true,
        createdAt,
        closedAt: null,
      },
      messages: [
        { id: 'one', seq: 1, mine: false, text: 'read', createdAt },
        { id: 'two', seq: 2, mine: false, text: 'unread', createdAt },
      ],
      loaded: true,
      hasOlder: false,
      readSeq: 1,
      revealExplained: true,
      cardSeen: false,
      revision: 4,
      failure: null,
    },
  },
  'conversation-draft': { conversationId, text: 'half a thought' },
  outbox: [
    {
      ...written,
      clientId: 'a',
      text: 'rude',
      state: 'refused',
      refusal: { code: 'content_rejected', rule: 'threat' },
      afterSeq: 1,
    },
    { ...written, clientId: 'b', text: 'queued', state: 'sending' },
  ],
};

const { summary: firstSummary, messages } = SAVED_BY_0_1.conversation.thread;

const SAVED_BY_0_2 = {
  ...SAVED_BY_0_1,
  conversation: {
    id: conversationId,
    summary: {
      ...firstSummary,
      bottle: null,
      unread: 2,
      myTurn: true,
      taken: false,
      closesAt: null,
      closedForSilence: false,
      closingUnseen: false,
    },
    thread: {
      messages,
      checkedSeq: 2,
      hasOlder: false,
      unsentRead: { seq: 1, milestone: null },
      milestoneSeen: null,
      cardSeen: false,
    },
  },
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['0.1', SAVED_BY_0_1],
  ['0.2', SAVED_BY_0_2],
])(
  'the thread, draft and outbox of version %s open whole, offline, and go on from there',
  async (_, saved) => {
    const storage = createMemberStorage(TOKEN);
    for (const [key, value] of Object.entries(saved)) await storage.set(key, value);
    const chat = createChatEmitter();
    ['read', 'unread'].forEach(chat.partner.write);
    chat.network.cut();

    const app = await startChat(chat);
    await app.resume();
    expect(app.shown()).toEqual(['read', 'rude (refused)', 'unread', 'queued (sending)']);
    expect(app.banner()).toMatchObject({
      name: 'Wave #4821',
      unread: 1,
      myTurn: true,
      askedToReveal: true,
    });
    expect(selectDraft(app.store.getState(), conversationId)).toBe('half a thought');

    chat.network.restore();
    await app.resume();
    expect(app.shown()).toEqual(['read', 'rude (refused)', 'unread', 'queued (sent)']);
  },
);
