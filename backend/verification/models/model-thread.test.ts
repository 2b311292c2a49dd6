import { FRAME_SIDE } from '@bottle/protocol/picture-sizes';
import sharp from 'sharp';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { skipping } from '../../testing/skipping';
import { decide, isSameFace, THRESHOLDS } from '../decision';
import { pixelsOf, cleanPicture } from '../pictures';
import { blankPicture, sideBySide } from '../testing/pictures';
import { HAS_REAL_FACES, realFace, realPoses } from '../testing/real-faces';
import { ModelsBusy, ModelThread } from './model-thread';

describe('the thread', () => {
  const [FINE, THROWS, EXITS, HANGS] = [0, 1, 2, 3].map((length) => Array(length).fill(null));
  function unreliable(options) {
    const entry = new URL('../testing/unreliable-worker.js', import.meta.url);
    const thread = new ModelThread({ entry, ...options });
    onTestFinished(() => thread.close());
    return thread;
  }

  test.each([
    ['throws', THROWS],
    ['exits', EXITS],
    ['hangs', HANGS],
  ])('is replaced when it %s, and waiting tasks still run', async (_, bad) => {
    const thread = unreliable({ timeoutMs: 4000 });
    const [first, second, failed, after] = await Promise.allSettled(
      [FINE, FINE, bad, FINE].map((frames) => thread.measureFrames(frames)),
    );
    expect(second).toEqual(first);
    expect(failed.status).toBe('rejected');
    expect(after.value).toBeGreaterThan(first.value);
  });

  test('refuses what its queue has no room for, until there is room', async () => {
    const thread = unreliable({ capacity: 2 });
    const queued = [thread.measureFrames(FINE), thread.measureFrames(FINE)];
    await expect(thread.measureFrames(FINE)).rejects.toThrow(ModelsBusy);
    await Promise.all(queued);
    await expect(thread.measureFrames(FINE)).resolves.toBeTypeOf('number');
  });

  test('closes without waiting for its tasks', async () => {
    const thread = unreliable();
    await thread.measureFrames(FINE);
    const tasks = Promise.allSettled([thread.measureFrames(HANGS), thread.measureFrames(FINE)]);
    await new Promise(setImmediate);
    await thread.close();
    expect((await tasks).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  });
});

const withoutFaces = skipping(
  !HAS_REAL_FACES,
  'the tests of the real face models, since ../shared/faces is absent',
);

describe.skipIf(withoutFaces)('the real models', () => {
  const thread = new ModelThread();
  afterAll(() => thread.close());
  const read = async (file) => pixelsOf((await cleanPicture(file, FRAME_SIDE)).jpeg);
  const measure = async (files) => thread.measureFrames(await Promise.all(files.map(read)));
  const steps = ['front', 'left', 'right', 'front'];

  test.each(['a', 'b', 'c', 'd'])('pass person %s, whose left is negative yaw', async (person) => {
    const measured = await measure(realPoses(person, steps));
    expect(decide(steps, measured).finding).toBe('passed');
    expect(measured[1].faces[0].yaw).toBeLessThan(0);
  });

  test('know one person in four settings from another person', async () => {
    const names = [
      'selfie-front',
      'selfie-close',
      'selfie-other-setting',
      'selfie-tilted',
      'portrait',
    ];
    const [own, ...others] = (await measure(names.map(realFace))).map(({ faces }) => faces[0]);
    const matches = others.map(({ embedding }) => isSameFace(embedding, own.embedding));
    expect(matches).toEqual([true, true, true, false]);
  });

  test('take a face that reads as 17 for a minor', async () => {
    const measured = await measure(steps.map(() => realFace('composite-reads-17')));
    expect(decide(steps, measured).finding).toBe('underage');
  });

  test('fail a still face, and ask again for none, two or a dark one', async () => {
    const [a, b] = [realFace('composite-a-front'), realFace('composite-b-front')];
    const blank = await blankPicture().jpeg().toBuffer();
    const dark = await sharp(a).linear(0.15, 0).toBuffer();
    const [still, ...spoilt] = await measure([a, blank, await sideBySide(a, b), dark]);

    expect(decide(steps, Array(4).fill(still)).finding).toBe('steps_not_followed');
    const reasons = spoilt.map((frame) => decide(steps, [still, frame, still, still]).reason);
    expect(reasons).toEqual(['no_face', 'two_faces', 'too_dark']);
  });

  test('see no nudity in a portrait', async () => {
    const { nudity } = await thread.measurePhoto(await read(realFace('portrait')));
    expect(nudity).toBeGreaterThan(0);
    expect(nudity).toBeLessThan(THRESHOLDS.nudity);
  });
});
