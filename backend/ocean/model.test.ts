import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../platform/calendar';
import { connect } from '../realtime/testing/socket';
import { onBothDatabases, START } from '../testing/harness';
import { OceanModel } from './testing/model';
import { TEXTS } from './testing/texts';

const PREMIUM = [true, true, false, false, false];
/** The server forgets older ones. */
const latestFind = (model, who) =>
  model.finds.findLast((find) => find.who === who && model.now < find.until + 30 * DAY_MS);

/** Each move calls the server, checks its answer against the model, and advances the model. */
const MOVES = {
  async throw(model, who, member) {
    const language = ['de', 'en', 'fr'][model.bottles.length % 3];
    const answer = await member.post('/bottles', { text: TEXTS[language], clientId: randomUUID() });
    expect(answer.code).toBe(model.bottlesLeft(who) === 0 ? 'bottle_quota' : undefined);
    if (!answer.code) model.throw(who, answer.body.id, language);
  },

  async find(model, who, member) {
    const { code, body } = await member.post('/bottles/pickup');
    if (model.talkOf(who)) return expect(code).toBe('conversation_active');
    if (model.holdOf(who)) return expect(body.bottle.id).toBe(model.holdOf(who).bottle.id);
    if (model.pickupsLeft(who) === 0) return expect(code).toBe('pickup_quota');

    const candidates = model.candidates(who);
    if (candidates.length === 0) return expect(body.bottle).toBeNull();
    expect(candidates.map(({ id }) => id)).toContain(body.bottle?.id);
    const bottle = candidates.find(({ id }) => id === body.bottle.id);
    expect(body.bottle).toMatchObject({
      seenBefore: model.threwBack(who, bottle),
      language: bottle.language,
    });
    model.find(who, bottle);
  },

  async throwBack(model, who, member) {
    const find = latestFind(model, who);
    if (!find) return;
    const { code } = await member.post(`/bottles/${find.bottle.id}/return`);
    expect(code).toBe(model.refusal(find));
    if (!code) find.outcome = 'returned';
  },

  async cannotRead(model, who, member) {
    const find = latestFind(model, who);
    if (!find) return;
    const { code } = await member.post(`/bottles/${find.bottle.id}/return`, { unreadable: true });
    expect(code).toBe(model.refusal(find));
    if (!code) model.cannotRead(find);
  },

  async undoSkips(model, who, member) {
    await member.ok('PUT', '/me/preferences', { skippedLanguages: [] });
    for (const language of ['de', 'fr']) model.skipped.delete(`${who}:${language}`);
  },

  async reveal(model, who, _member, members) {
    const talk = model.talkOf(who);
    if (!talk || talk.revealed) return;
    const sockets = talk.members.map((one) => members[one].socket);
    for (const socket of sockets) socket.reveal(talk.id);
    await sockets[0].next(
      ({ conversationId, reveal }) => conversationId === talk.id && reveal === 'revealed',
    );
    talk.revealed = true;
  },

  async open(model, who, member) {
    const find = latestFind(model, who);
    if (!find) return;
    const { code, body } = await member.post(`/bottles/${find.bottle.id}/open`);
    if (find.outcome === 'opened') {
      const talk = model.talks.find(
        ({ members, bottle }) => members[0] === who && bottle === find.bottle,
      );
      return expect(body.conversationId).toBe(talk.id);
    }
    expect(code).toBe(model.talkOf(who) ? 'conversation_active' : model.refusal(find));
    if (!code) model.open(find, body.conversationId);
  },

  // These two make conversations and skips common enough to meet every other move.
  async findAndOpen(...step) {
    await MOVES.find(...step);
    await MOVES.open(...step);
    if (step[1] % 2 === 0) await MOVES.write(...step);
  },

  async findAndSkip(...step) {
    await MOVES.find(...step);
    await MOVES.cannotRead(...step);
  },

  async leave(model, who, member) {
    const talk = model.talkOf(who);
    if (!talk) return;
    await member.leave(talk.id);
    model.leave(talk);
  },

  async write(model, who, member) {
    const talk = model.talkOf(who);
    if (!talk) return;
    expect((await member.socket.say(talk.id, 'Hello there')).type).toBe('message.accepted');
    model.write(talk, who);
  },

  async chat(model, who, _member, members) {
    const pair = (model.talkOf(who) ?? model.talks.find(({ active }) => active))?.members ?? [];
    for (const one of [...pair, ...pair, ...pair]) await MOVES.write(model, one, members[one]);
  },

  async read(model, who, member) {
    const talk = model.talkOf(who);
    if (!talk) return;
    await member.read(talk.id, talk.messages.length);
    model.read(talk, who);
  },

  async watch(model, who, member) {
    await member.ok(model.watching.has(who) ? 'DELETE' : 'PUT', '/me/watch');
    if (!model.watching.delete(who)) model.watching.add(who);
  },

  async takeBack(model, who, member) {
    const bottle = model.bottles.find(
      (own) =>
        own.author === who && (model.fate(own) === 'drifting' || own === model.talkOf(who)?.bottle),
    );
    if (!bottle) return;
    await member.ok('DELETE', `/bottles/${bottle.id}`);
    model.takeBack(bottle);
  },
};

const move = fc.record({
  who: fc.nat(PREMIUM.length - 1),
  name: fc.constantFrom(
    'throw',
    'throw',
    'find',
    'find',
    'find',
    'find',
    'throwBack',
    'cannotRead',
    'undoSkips',
    'reveal',
    'reveal',
    'undoSkips',
    'leave',
    'findAndOpen',
    'findAndOpen',
    'findAndOpen',
    'findAndSkip',
    'throw',
    'open',
    'leave',
    'takeBack',
    'write',
    'write',
    'chat',
    'read',
    'watch',
  ),
});
const jump = fc.record({
  minutes: fc.constantFrom(4, 10, 10, 15 * 60, 24 * 60, 3 * 24 * 60, 12 * 24 * 60),
  runJobs: fc.constantFrom(true, true, false),
});
const story = fc.array(fc.oneof({ arbitrary: move, weight: 8 }, { arbitrary: jump, weight: 1 }), {
  minLength: 105,
  maxLength: 105,
});

/** The draw is random, so only a story with a single bottle is sure to reach every ending. */
const ONE_BOTTLE = [
  { who: 0, name: 'throw' },
  { who: 1, name: 'findAndSkip' },
  { who: 2, name: 'findAndOpen' },
  { minutes: 3 * 24 * 60, runJobs: true },
  { who: 0, name: 'read' },
  ...['findAndOpen', 'chat', 'leave'].map((name) => ({ who: 3, name })),
  ...['findAndOpen', 'reveal', 'leave'].map((name) => ({ who: 4, name })),
  ...['undoSkips', 'find', 'find'].map((name) => ({ who: 1, name })),
];

async function expectSameState(model, members) {
  const check = async (member, who) => {
    // Looking would count as their return.
    if (model.absent.has(who)) return;
    const me = await member.me();
    expect({ ...me, heldBottle: me.heldBottle?.id }).toMatchObject({
      quota: { bottlesLeft: model.bottlesLeft(who), pickupsLeft: model.pickupsLeft(who) },
      activeConversationId: model.talkOf(who)?.id ?? null,
      heldBottle: model.holdOf(who)?.bottle.id,
      watching: model.watching.has(who),
    });
    const isNew = (bottle) => !model.threwBack(who, bottle);
    expect((await member.ok('GET', '/ocean')).hasNew).toBe(model.candidates(who).some(isNew));
    const talk = model.talkOf(who);
    if (talk) {
      expect(await member.ok('GET', `/conversations/${talk.id}`)).toMatchObject({
        unread: talk.messages.filter((message) => message.who !== who && !message.read).length,
        closesAt: model.closesAt(talk) && new Date(model.closesAt(talk)).toISOString(),
      });
    }
    expect((await member.bottles()).reverse()).toMatchObject(
      model.bottles
        .filter(({ author }) => author === who)
        .map((bottle) => ({
          id: bottle.id,
          state: model.fate(bottle),
          timesFound: model.findersOf(bottle).size,
          refunded: Boolean(bottle.refunded),
        })),
    );
  };
  await Promise.all(members.map(check));
}

onBothDatabases('the ocean against its model', (app) => {
  test(
    'random throws, finds, returns, opens, messages, reveals, skips, leaves and clock jumps',
    { timeout: 240_000 },
    async () => {
      let model = new OceanModel(Date.parse(START), PREMIUM);
      // A stopped clock, so that the model and the server meet each deadline at the same instant.
      vi.spyOn(app.server.clock, 'now').mockImplementation(() => new Date(model.now));
      const talks = [];
      let absences = 0;
      let skips = 0;

      await fc.assert(
        fc.asyncProperty(story, async (steps) => {
          model = new OceanModel(Date.parse(START), PREMIUM);
          await app.reset();
          const members = await Promise.all(PREMIUM.map((premium) => app.member({ premium })));
          for (const member of members) member.socket = await connect(member);

          for (const [index, step] of steps.entries()) {
            if ('minutes' in step) {
              model.now += step.minutes * MINUTE_MS;
              if (step.runJobs) {
                await app.server.runJobs();
                model.closeSilentTalks();
                absences += model.absent.size;
              }
            } else {
              if (model.absent.delete(step.who)) await members[step.who].me();
              await MOVES[step.name](model, step.who, members[step.who], members);
            }
            if (index % 7 === 6) await expectSameState(model, members);
          }
          skips += model.finds.filter(({ unreadable }) => unreadable).length;
          talks.push(...model.talks);
          await Promise.all(members.map(({ socket }) => socket.close()));
        }),
        { seed: 2027, numRuns: 6, examples: [[ONE_BOTTLE]], endOnFailure: true },
      );
      expect(talks.length).toBeGreaterThan(5);
      const covered = [
        talks.some((talk) => model.isUnderWay(talk) && !talk.revealed),
        talks.some(({ revealed, active }) => revealed && !active),
        skips > 0,
        talks.some(({ silent }) => silent),
        absences > 0,
      ];
      expect(covered).toEqual([true, true, true, true, true]);
    },
  );
});
