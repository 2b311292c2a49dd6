import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../platform/calendar';
import { BOTTLE_TEXT } from '../testing/client';
import { onBothDatabases, START } from '../testing/harness';
import { OceanModel } from './testing/model';

const PREMIUM = [true, true, false, false, false];
const latestFind = (model, who) => model.finds.findLast((find) => find.who === who);

/** Each move calls the server, checks its answer against the model, and advances the model. */
const MOVES = {
  async throw(model, who, member) {
    const answer = await member.post('/bottles', { text: BOTTLE_TEXT, clientId: randomUUID() });
    expect(answer.code).toBe(model.bottlesLeft(who) === 0 ? 'bottle_quota' : undefined);
    if (!answer.code) model.throw(who, answer.body.id);
  },

  async find(model, who, member) {
    const { code, body } = await member.post('/bottles/pickup');
    if (model.talkOf(who)) return expect(code).toBe('conversation_active');
    if (model.holdOf(who)) return expect(body.bottle.id).toBe(model.holdOf(who).bottle.id);
    if (model.pickupsLeft(who) === 0) return expect(code).toBe('pickup_quota');

    const candidates = model.candidates(who);
    if (candidates.length === 0) return expect(body.bottle).toBeNull();
    expect(candidates.map(({ id }) => id)).toContain(body.bottle?.id);
    model.find(
      who,
      candidates.find(({ id }) => id === body.bottle.id),
    );
  },

  async throwBack(model, who, member) {
    const find = latestFind(model, who);
    if (!find) return;
    const { code } = await member.post(`/bottles/${find.bottle.id}/return`);
    expect(code).toBe(model.refusal(find));
    if (!code) find.outcome = 'returned';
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

  async leave(model, who, member) {
    const talk = model.talkOf(who);
    if (!talk) return;
    await member.leave(talk.id);
    model.leave(talk);
  },

  async takeBack(model, who, member) {
    const bottle = model.bottles.find(
      (own) => own.author === who && model.fate(own) === 'drifting',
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
    'open',
    'open',
    'leave',
    'takeBack',
  ),
});
const jump = fc.record({
  minutes: fc.constantFrom(4, 10, 10, 15 * 60, 12 * 24 * 60),
  runJobs: fc.boolean(),
});
const story = fc.array(fc.oneof({ arbitrary: move, weight: 10 }, { arbitrary: jump, weight: 1 }), {
  minLength: 70,
  maxLength: 70,
});

async function expectSameState(model, members) {
  const check = async (member, who) => {
    const me = await member.me();
    expect({ ...me, heldBottle: me.heldBottle?.id }).toMatchObject({
      quota: { bottlesLeft: model.bottlesLeft(who), pickupsLeft: model.pickupsLeft(who) },
      activeConversationId: model.talkOf(who)?.id ?? null,
      heldBottle: model.holdOf(who)?.bottle.id,
    });
    expect((await member.bottles()).reverse()).toMatchObject(
      model.bottles
        .filter(({ author }) => author === who)
        .map((bottle) => ({
          id: bottle.id,
          state: model.fate(bottle),
          timesFound: model.finds.filter((find) => find.bottle === bottle).length,
        })),
    );
  };
  await Promise.all(members.map(check));
}

onBothDatabases('the ocean against its model', (app) => {
  test(
    'random throws, finds, returns, opens, leaves and clock jumps',
    { timeout: 240_000 },
    async () => {
      let model = new OceanModel(Date.parse(START), PREMIUM);
      // A stopped clock, so that the model and the server meet each deadline at the same instant.
      vi.spyOn(app.server.clock, 'now').mockImplementation(() => new Date(model.now));
      let conversations = 0;

      await fc.assert(
        fc.asyncProperty(story, async (steps) => {
          model = new OceanModel(Date.parse(START), PREMIUM);
          await app.reset();
          const members = await Promise.all(PREMIUM.map((premium) => app.member({ premium })));

          for (const [index, step] of steps.entries()) {
            if ('minutes' in step) {
              model.now += step.minutes * MINUTE_MS;
              if (step.runJobs) await app.server.runJobs();
            } else {
              await MOVES[step.name](model, step.who, members[step.who]);
            }
            if (index % 7 === 6) await expectSameState(model, members);
          }
          conversations += model.talks.length;
        }),
        { seed: 2027, numRuns: 10, endOnFailure: true },
      );
      expect(conversations).toBeGreaterThan(5);
    },
  );
});
