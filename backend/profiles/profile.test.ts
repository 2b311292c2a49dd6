import sharp from 'sharp';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { transact } from '../context/transaction';
import { settleFaceCase } from '../moderation/face-cases';
import { onBothDatabases } from '../testing/harness';
import { modelsOf } from '../verification/models/model-thread';
import { casesOf, formOf, newcomer, storedPictures } from '../verification/testing/joining';
import { blankPicture, HEIC_FILE, taggedSideways } from '../verification/testing/pictures';
import { drawFace, useStandInModels } from '../verification/testing/stand-in-models';

const LEA = { firstName: 'Léa', bio: 'Lakes and night trains.', socialLinks: [] };
const THREAT = 'I will kill you';
const blank = await blankPicture().jpeg().toBuffer();
const profileOf = (member) => member.ok('GET', '/me/profile');
const sendPhoto = (member, file) => member.put('/me/photo', formOf('photo', [file]));

onBothDatabases('the profile', (app) => {
  beforeEach(() => useStandInModels(app.server.context));

  test('waits for the face check', async () => {
    const member = await newcomer(app);
    expect((await member.put('/me/profile', LEA)).code).toBe('onboarding_incomplete');
    expect((await member.sendPhoto(blank)).code).toBe('onboarding_incomplete');
    expect(await profileOf(member)).toMatchObject({ firstName: '', photoUrl: null });
    expect((await member.get('/me/photo')).status).toBe(404);
  });

  test('is stored clean, with links made https and markup left as text', async () => {
    const member = await app.member();
    const bio = `<img src=x onerror=…> '; -- instagram.com/lea`;
    const socialLinks = ['instagram.com/lea', 'https://instagram.com/lea', 'lea.ch/a,{b}'];
    const answer = await member.put('/me/profile', {
      firstName: ' Le\u0301a\nMa\u202Eri\u0007e ',
      bio,
      socialLinks,
    });

    expect(answer.status).toBe(204);
    expect(await profileOf(member)).toMatchObject({
      firstName: 'Léa Marie',
      bio,
      socialLinks: ['https://instagram.com/lea', 'https://lea.ch/a,{b}'],
    });
  });

  test.each([
    ['firstName', ' \u200b'],
    ['firstName', 'a'.repeat(31)],
    ['bio', 'a'.repeat(301)],
    ['bio', 'a\0'],
    ['socialLinks', ['javascript:alert(1)']],
    ['socialLinks', ['a.ch', 'b.ch', 'c.ch', 'd.ch']],
  ])('a bad %s is named and changes nothing (%#)', async (field, value) => {
    const member = await app.member();
    const before = await profileOf(member);
    const { body } = await member.put('/me/profile', { ...LEA, [field]: value });
    expect(body.error).toMatchObject({ code: 'invalid', field });
    expect(await profileOf(member)).toEqual(before);
  });

  test.each([
    ['firstName', 70],
    ['bio', 65],
  ])('a rejected %s, sent twice, leaves trust at %i', async (field, trustScore) => {
    const member = await app.member();
    await member.put('/me/profile', { ...LEA, [field]: THREAT });
    const { body } = await member.put('/me/profile', { ...LEA, [field]: THREAT });
    expect(body.error).toMatchObject({ code: 'content_rejected', rule: 'threat', field });
    expect((await member.me()).trustScore).toBe(trustScore);
  });

  test('a flagged bio is saved, and goes to the moderators once', async () => {
    const member = await app.member();
    const flagged = { ...LEA, bio: "I'm in 9th grade" };
    await member.ok('PUT', '/me/profile', flagged);
    await member.ok('PUT', '/me/profile', { ...flagged, socialLinks: ['lea.ch'] });
    expect(await casesOf(app)).toMatchObject([{ kind: 'flag', suspected_minor: true }]);
  });

  test('a bio that speaks of suicide is saved at no cost, and its writer is offered help', async () => {
    const member = await app.member();
    expect((await profileOf(member)).help).toBe(false);
    await member.ok('PUT', '/me/profile', {
      ...LEA,
      bio: 'je veux mourir, je vais me tuer ce soir',
    });
    expect((await profileOf(member)).help).toBe(true);
    expect((await member.me()).trustScore).toBe(70);
  });

  test('ordinary first names never reach the moderators, and an insult is refused', async () => {
    const member = await app.member();
    for (const firstName of ['Léa', 'Sarah', 'Fanny', 'Mohamed', 'Jean-Pierre']) {
      await member.ok('PUT', '/me/profile', { firstName });
    }
    expect(await casesOf(app)).toEqual([]);

    const { body } = await member.put('/me/profile', { firstName: 'Salope' });
    expect(body.error).toMatchObject({
      code: 'content_rejected',
      field: 'firstName',
      trustCost: 0,
    });
  });

  test('a sample member, who has no face to match, may change their photo', async () => {
    const member = await app.member();
    const before = await profileOf(member);
    expect((await sendPhoto(member, HEIC_FILE)).body.error.cause).toBe('heic');
    expect((await sendPhoto(member, blank)).status).toBe(204);
    expect((await profileOf(member)).photoUrl).not.toBe(before.photoUrl);
  });

  test('a photo that comes outside a form is told to come in one', async () => {
    const member = await app.member();
    const { body } = await member.call('PUT', '/me/photo', 'bytes', {
      'content-type': 'image/jpeg',
    });
    expect(body.error).toMatchObject({
      code: 'invalid',
      message: expect.stringContaining('multipart'),
    });
  });

  test('a photo that the model rates as nudity is refused', async () => {
    const member = await app.member();
    const before = await profileOf(member);
    const rating = { light: 200, faces: [], nudity: 0.9 };
    vi.spyOn(modelsOf(app.server.context), 'measurePhoto').mockResolvedValueOnce(rating);
    expect((await sendPhoto(member, blank)).code).toBe('content_rejected');
    expect(await profileOf(member)).toEqual(before);
  });

  describe('of a verified face', () => {
    const settle = (id, outcome) =>
      transact(app.server.context, (tx) => settleFaceCase(tx, id, outcome));

    async function inReview() {
      const member = await newcomer(app);
      await member.pass('a');
      const causes = [];
      for (const photo of [await drawFace('b'), blank, await drawFace('c')]) {
        const { status, body } = await member.sendPhoto(photo);
        causes.push(`${status} ${body.error.code} ${body.error.cause}`);
      }
      expect(causes).toEqual(
        ['other_face', 'no_face', 'in_review'].map((cause) => `422 photo_mismatch ${cause}`),
      );
      expect(await profileOf(member)).toMatchObject({ photoUrl: null, photoInReview: true });
      const [{ id, kind }] = await casesOf(app);
      expect(kind).toBe('photo');
      return { member, caseId: id };
    }

    test('opens the ocean, with the photo served upright and without metadata', async () => {
      const member = await newcomer(app);
      await member.pass('a');
      const upright = await sharp(await drawFace('a'))
        .resize(480, 640)
        .toBuffer();
      expect((await member.sendPhoto(await taggedSideways(upright))).status).toBe(204);
      expect((await member.post('/bottles/pickup')).code).toBe('onboarding_incomplete');
      await member.ok('PUT', '/me/profile', LEA);
      expect((await member.post('/bottles/pickup')).status).toBe(200);

      const { photoUrl } = await profileOf(member);
      const { width, height, exif } = await sharp((await member.get(photoUrl)).bytes).metadata();
      expect([width, height, exif]).toEqual([480, 640, undefined]);
      expect((await app.client().get(photoUrl)).status).toBe(401);
    });

    test.each([
      ['pass', 200],
      ['fail', 404],
    ])('the third mismatch goes to a moderator, who may %s it', async (outcome, status) => {
      const { member, caseId } = await inReview();
      await member.sendPhoto(blank);
      expect(await casesOf(app)).toHaveLength(1);

      await settle(caseId, outcome);
      expect((await member.get('/me/photo')).status).toBe(status);
      expect((await profileOf(member)).photoInReview).toBe(false);
      expect(await storedPictures(app)).toEqual([]);
    });

    test('a late approval leaves a newer photo in place', async () => {
      const { member, caseId } = await inReview();
      await member.sendPhoto(await drawFace('a', 'left'));
      const newer = await profileOf(member);
      await settle(caseId, 'pass');
      expect(newer.photoUrl).not.toBeNull();
      expect(await profileOf(member)).toEqual(newer);
    });
  });
});
