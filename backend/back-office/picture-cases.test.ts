import { expect, test, vi } from 'vitest';
import { transact } from '../context/transaction';
import { onBothDatabases } from '../testing/harness';
import { openPictureCase } from '../verification/case-pictures';
import { sealTemplate } from '../verification/encryption';
import { modelsOf } from '../verification/models/model-thread';
import { formOf, storedPictures } from '../verification/testing/joining';
import { blankPicture } from '../verification/testing/pictures';
import { moderator } from './testing/moderator';

const photoOf = async (member) => (await member.get('/me/photo')).bytes.toString('base64');
const picturesIn = ({ html }) => [...html.matchAll(/base64,([^"]+)/g)].map(([, jpeg]) => jpeg);

onBothDatabases('cases with pictures', (app) => {
  /** A verified member whose third photo in a row shows no face. */
  async function photoInReview() {
    const member = await app.member();
    const { context } = app.server;
    const template = sealTemplate(context.secrets, member.id, [0]);
    await app.db
      .insertInto('face_checks')
      .values({ user_id: member.id, consented_at: context.clock.now(), template })
      .execute();
    const faceless = { light: 200, faces: [], nudity: 0 };
    vi.spyOn(modelsOf(context), 'measurePhoto').mockResolvedValue(faceless);

    const form = formOf('photo', [await blankPicture().jpeg().toBuffer()]);
    const send = async () => (await member.put('/me/photo', form)).body.error.cause;
    expect([await send(), await send(), await send()]).toEqual(['no_face', 'no_face', 'in_review']);
    return { member, send };
  }

  test('viewing a face is logged, and deciding deletes it', async () => {
    const { id } = await app.member();
    const jpeg = Buffer.from('a frame');
    const newCase = {
      kind: 'verification',
      subjectId: id,
      evidence: { finding: 'different_faces' },
    };
    await transact(app.server.context, (tx) =>
      openPictureCase(tx, newCase, [{ label: 'front', jpeg }]),
    );
    const office = await moderator(app);
    const [path] = await office.queue();

    expect((await office.visit(path)).html).toContain(jpeg.toString('base64'));
    expect((await office.visit('/moderation/log')).html).toContain('Viewed a face');
    await office.decide(path, 'pass');
    expect(await storedPictures(app)).toEqual([]);
  });

  test('a photo is shown beside the current one, which it replaces when passed', async () => {
    const { member } = await photoInReview();
    const office = await moderator(app);
    const [path] = await office.queue();
    const [proposed, current] = picturesIn(await office.visit(path));
    expect(await photoOf(member)).toBe(current);

    await office.decide(path, 'pass');
    expect(await photoOf(member)).toBe(proposed);
    expect(picturesIn(await office.visit(path))).toEqual([]);
  });

  test('a failed photo is deleted at no cost, and the member has three tries again', async () => {
    const { member, send } = await photoInReview();
    const before = await photoOf(member);
    await (await moderator(app)).decideFirst('fail');

    expect([await photoOf(member), await storedPictures(app)]).toEqual([before, []]);
    await app.server.idle();
    expect(app.server.mailbox.read(member.email)).toMatchObject([
      { subject: 'Your photo was declined', text: expect.stringContaining('Not here.') },
    ]);
    expect(await member.me()).toMatchObject({ trustScore: 70, verification: 'passed' });
    expect([await send(), await send(), await send()]).toEqual(['no_face', 'no_face', 'in_review']);
  });

  test('reversing a passed photo deletes it, and leaves nothing to decide', async () => {
    const { member } = await photoInReview();
    const office = await moderator(app);
    const [path] = await office.queue();
    for (const action of ['pass', 'reverse']) {
      expect((await office.submit(path, action)).status).toBe(303);
    }
    expect((await member.get('/me/photo')).status).toBe(404);
    expect((await office.visit(path)).html).toContain('only closes the case');
  });

  async function faceCase(newCase) {
    const member = await app.member();
    await transact(app.server.context, (tx) =>
      openPictureCase(tx, { ...newCase, subjectId: member.id }, [
        { label: 'front', jpeg: Buffer.from('a frame') },
      ]),
    );
    const office = await moderator(app);
    return { member, office, path: (await office.queue())[0] };
  }
  const SECOND_LOOK = { kind: 'second_look', evidence: { estimatedAge: 20.5 } };

  test.each([SECOND_LOOK, { kind: 'age', evidence: { finding: 'underage', estimatedAge: 17 } }])(
    'a case of kind $kind says how weak an estimate is, before the button and in the file',
    async (newCase) => {
      const { office, path } = await faceCase(newCase);
      const warning =
        /Escalate a suspected minor.*estimate alone, which is weak.*Record the escalation/;
      expect((await office.visit(path)).html).toMatch(warning);
      expect((await office.visit(`${path}/file`)).html).toContain('which is weak');
    },
  );

  test('a second look that finds nothing deletes the frames, and the member never hears of it', async () => {
    const { member, office, path } = await faceCase(SECOND_LOOK);
    await office.submit(path, 'pass');
    await app.wait(60_000);
    expect([await storedPictures(app), app.subjectsTo(member)]).toEqual([[], []]);
    expect((await member.me()).verification).toBe('passed');
  });

  test('a doubt at the second look starts an age check, which keeps the frames until it ends', async () => {
    const { member, office, path } = await faceCase(SECOND_LOOK);
    await office.submit(path, 'confirm');
    expect((await member.get('/me')).body.error.sanction.reason).toBe('age_check');
    expect(await storedPictures(app)).toHaveLength(1);
    await office.submit(path, 'pass');
    expect([await storedPictures(app), (await member.me()).verification]).toEqual([[], 'passed']);
  });

  test('an escalated photo stays for the case file, and suspends its sender', async () => {
    const { member } = await photoInReview();
    const office = await moderator(app);
    const [path] = await office.queue();
    const [proposed] = picturesIn(await office.visit(path));
    await office.decide(path, 'escalate', { sentTo: 'PHAROS', sentOn: '2027-03-09' });

    expect((await member.get('/me')).code).toBe('suspended');
    expect(picturesIn(await office.visit(`${path}/file`))).toContain(proposed);
  });
});
