import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { moderator } from '../back-office/testing/moderator';
import { transact } from '../context/transaction';
import { settleFaceCase } from '../moderation/face-cases';
import { MINUTE_MS } from '../platform/calendar';
import { onBothDatabases } from '../testing/harness';
import { MAX_WAITING_ATTEMPTS } from './attempts';
import { readCasePictures } from './case-pictures';
import { modelsOf } from './models/model-thread';
import { personalData } from './personal-data';
import { casesOf, formOf, newcomer, pauseModels, storedPictures } from './testing/joining';
import { blankPicture, HEIC_FILE, reshot, sideBySide } from './testing/pictures';
import { drawFace, posing } from './testing/stand-in-models';

const blank = await blankPicture().jpeg().toBuffer();
const blanks = Array(4).fill(blank);
const keepingStill = (take) => (steps) => steps.map(() => reshot(drawFace('a'), take));

onBothDatabases('face verification', (app) => {
  const settle = (id, outcome) =>
    transact(app.server.context, (tx) => settleFaceCase(tx, id, outcome));
  const picturesOf = (id) => transact(app.server.context, (tx) => readCasePictures(tx, id));

  test('needs a date of birth, explicit consent and fresh steps', async () => {
    const member = await newcomer(app);
    for (const body of [undefined, {}, { consent: false }, { consent: 'true' }]) {
      expect((await member.post('/me/verification', body)).code).toBe('invalid');
    }
    expect((await member.send(blanks)).body.error.cause).toBe('no_steps');

    await member.begin();
    app.skip(16 * MINUTE_MS);
    expect((await member.send(blanks)).body.error.cause).toBe('no_steps');

    await app.db.updateTable('users').set({ birth_date: null }).execute();
    await expect(member.begin()).rejects.toThrow('onboarding_incomplete');
  });

  test.each([
    ['text', () => Buffer.from('hello'), 400, /not a picture/],
    ['HEIC named .jpg', () => HEIC_FILE, 400, /HEIC/],
    ['half a picture', () => blank.subarray(0, blank.length / 2), 400, /truncated/],
    ['11 MB', () => Buffer.alloc(11 << 20), 413, /10 MB/],
    ['60 MB', () => Buffer.alloc(60 << 20), 413, /10 MB/],
    ['51 megapixels', () => blankPicture(7200, 7100).jpeg().toBuffer(), 413, /50 megapixels/],
  ])('%s is refused by name and uses no attempt', async (_, make, status, message) => {
    const member = await newcomer(app);
    await member.begin();
    const answer = await member.send(blanks.with(1, await make()));

    expect(answer.status).toBe(status);
    expect(answer.body.error.message).toMatch(message);
    expect((await member.me()).verification).toBe('none');
    expect(await member.attemptsLeft()).toBe(3);
  });

  test('anything but one `frames` file a step is refused', async () => {
    const member = await newcomer(app);
    await member.begin();
    const forms = [blanks.slice(1), [...blanks, blank], []].map((all) => formOf('frames', all));
    for (const body of [...forms, formOf('photo', blanks), { frames: [] }, undefined]) {
      const { status, body: answer } = await member.put('/me/verification', body);
      expect([status, answer.error.field]).toEqual([400, 'frames']);
    }
  });

  async function fillQueue(length) {
    const steps = ['front', 'left', 'front', 'right'];
    const now = app.server.clock.now();
    const users = Array(length).fill({ trust_score: 70, created_at: now });
    const ids = await app.db.insertInto('users').values(users).returning('id as user_id').execute();
    const rows = (more) => ids.map((id) => ({ ...id, ...more }));
    await app.db
      .insertInto('face_checks')
      .values(rows({ consented_at: now }))
      .execute();
    await app.db
      .insertInto('face_attempts')
      .values(rows({ steps, created_at: now }))
      .execute();
  }

  test('a burst is taken whole, though 500 checks already wait', async () => {
    const members = await Promise.all(Array.from({ length: 12 }, () => newcomer(app)));
    const frames = await Promise.all(
      members.map(async (m) => Promise.all(posing('a', await m.begin()))),
    );
    await fillQueue(500);

    const answers = await Promise.all(members.map((member, at) => member.send(frames[at])));
    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([202]));
    await app.server.idle();
    for (const member of members) expect((await member.me()).verification).toBe('passed');
  });

  test('a full queue asks to come back, and costs nothing', async () => {
    const member = await newcomer(app);
    await member.begin();
    await fillQueue(MAX_WAITING_ATTEMPTS);

    const answer = await member.send(blanks);
    expect([answer.code, answer.headers.get('retry-after')]).toEqual(['unavailable', '10']);
    expect((await member.me()).verification).toBe('none');
  });

  test('a crash of the models asks for a retake and uses no attempt', async () => {
    const member = await newcomer(app);
    vi.spyOn(modelsOf(app.server.context), 'measureFrames').mockRejectedValueOnce(new Error('OOM'));
    await member.attempt(() => blanks);

    expect(await member.me()).toMatchObject({ verification: 'none', retake: 'interrupted' });
    expect(await member.attemptsLeft()).toBe(3);
    expect(app.logs.splice(0).join()).toContain('face check failed');
  });

  describe('with faces', () => {
    test('following the steps passes, leaving an encrypted template and no frames', async () => {
      const member = await newcomer(app);
      const frames = await Promise.all(posing('a', await member.begin()));
      const resume = pauseModels(app);
      expect(await member.send(frames)).toMatchObject({ status: 202 });
      expect((await member.me()).verification).toBe('pending');
      expect((await member.send(frames)).body.error.cause).toBe('not_open');

      resume();
      await app.server.idle();
      expect(await member.me()).toMatchObject({ verification: 'passed', onboarding: 'profile' });
      expect((await member.send(frames)).body.error.cause).toBe('not_open');
      expect(await storedPictures(app)).toEqual([]);
      const [{ template }] = await app.db.selectFrom('face_checks').selectAll().execute();
      expect(template.toString('latin1')).not.toMatch(/0\.\d{5}/);
    });

    test('bad pictures restore the earlier state and use no attempt', async () => {
      const member = await newcomer(app);
      const [a, b] = [await drawFace('a'), await drawFace('b')];
      const dark = sharp(a).linear(0.15, 0).toBuffer();
      const spoilt = (frame) => (steps) => posing('a', steps).with(2, frame);

      for (const [retake, frame] of Object.entries({ no_face: blank, too_dark: dark })) {
        await member.attempt(spoilt(frame));
        expect(await member.me()).toMatchObject({ verification: 'none', retake });
      }
      await member.attempt(keepingStill(1));
      await member.attempt(spoilt(sideBySide(a, b)));
      expect(await member.me()).toMatchObject({ verification: 'failed', retake: 'two_faces' });
      expect(await member.attemptsLeft()).toBe(2);

      await member.pass();
      expect(await member.me()).toMatchObject({ verification: 'passed', retake: null });
    });

    test('a second face fails, and the frames of a failed attempt are refused', async () => {
      const member = await newcomer(app);
      await member.attempt((steps) => posing('a', steps).with(3, posing('b', steps)[3]));
      expect((await member.me()).verification).toBe('failed');

      const again = await Promise.all(posing('a', await member.begin()));
      const padded = again.map((frame) => Buffer.concat([frame, Buffer.from('new')]));
      for (const frames of [again, padded]) {
        expect((await member.send(frames)).body.error.cause).toBe('replayed');
      }
      expect(await member.attemptsLeft()).toBe(2);
    });

    test.each([
      ['pass', 'passed', 204],
      ['fail', 'failed', 403],
    ])('the third failure goes to a moderator, who may %s it', async (outcome, state, photo) => {
      const member = await newcomer(app);
      for (const [take, expected] of ['failed', 'failed', 'review'].entries()) {
        await member.attempt(keepingStill(take));
        expect((await member.me()).verification).toBe(expected);
      }
      await expect(member.begin()).rejects.toThrow('not_open');

      const [{ id, kind, evidence }] = await casesOf(app);
      expect([kind, evidence.finding]).toEqual(['verification', 'steps_not_followed']);
      const [first, ...others] = await picturesOf(id);
      expect(others).toHaveLength(3);
      expect(await sharp(first.jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 640 });
      for (const stored of await storedPictures(app)) {
        expect(stored.includes(first.jpeg.subarray(0, 32))).toBe(false);
      }

      await settle(id, outcome);
      await settle(id, outcome === 'pass' ? 'fail' : 'pass');
      expect((await member.me()).verification).toBe(state);
      expect(await storedPictures(app)).toEqual([]);
      await expect(member.begin()).rejects.toThrow('not_open');
      expect((await member.sendPhoto(await drawFace('a'))).status).toBe(photo);
    });

    test('a face that seems under 23 joins at once, and its frames wait for a second look', async () => {
      const [young, older] = [await newcomer(app), await newcomer(app)];
      await young.pass('a', 20);
      await older.pass('b', 25);

      expect(await young.me()).toMatchObject({ verification: 'passed', onboarding: 'profile' });
      const [found, ...others] = await casesOf(app);
      expect([found, others]).toMatchObject([
        {
          kind: 'second_look',
          subject_id: young.id,
          suspends: null,
          evidence: { estimatedAge: 20 },
        },
        [],
      ]);
      expect(await storedPictures(app)).toHaveLength(4);

      await (await moderator(app)).submit(`/moderation/cases/${found.id}`, 'pass');
      expect(await storedPictures(app)).toEqual([]);
      expect((await young.sendPhoto(await drawFace('a'))).status).toBe(204);
    });

    test('an estimate under 18 suspends, and its frames outlast the account', async () => {
      const member = await newcomer(app);
      await member.pass('a', 15);

      expect((await member.get('/me')).body.error).toMatchObject({
        code: 'suspended',
        sanction: { reason: 'age_check', automatic: true },
      });
      const [found] = await casesOf(app);
      expect(found).toMatchObject({ kind: 'age', suspected_minor: true });

      await transact(app.server.context, (tx) => personalData.erase(tx, member.id));
      expect(await app.db.selectFrom('face_checks').selectAll().execute()).toEqual([]);
      expect(await picturesOf(found.id)).toHaveLength(4);
      await settle(found.id, 'pass');
      expect(await storedPictures(app)).toEqual([]);
    });
  });
});
