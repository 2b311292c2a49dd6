import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decide } from './decision';
import { pickSteps } from './steps';

const steps = ['front', 'left', 'right', 'front'];
const face = (changes) => ({ yaw: 0, age: 30, embedding: [0, 0], ...changes });
const frames = (...faces) => faces.map((changes) => ({ light: 200, faces: [face(changes)] }));
const turning = (...yaws) => frames(...yaws.map((yaw) => ({ yaw })));
const good = turning(0, -22, 22, 0);

test.each([
  ['the steps as asked', [3, -15, 15, -9.9], 'passed'],
  ['mirrored frames', [0, 22, -22, 0], 'passed'],
  ['a still face', [0, 0, 0, 0], 'steps_not_followed'],
  ['a tilted flat photo', [0, -10, 10, 0], 'steps_not_followed'],
  ['the same turn twice', [0, 22, 22, 0], 'steps_not_followed'],
  ['the right poses in another order', [-22, 0, 22, 0], 'steps_not_followed'],
  ['a half-turned front', [0, -22, 22, 10], 'steps_not_followed'],
])('%s: %j gives %s', (_, yaws, finding) => {
  expect(decide(steps, turning(...yaws)).finding).toBe(finding);
});

test.each([0, 1, 2, 3])('another face in frame %i fails', (at) => {
  const other = { light: 200, faces: [{ ...good[at].faces[0], embedding: [0.4, 0.4] }] };
  expect(decide(steps, good.with(at, other)).finding).toBe('different_faces');
});

test('one young-looking frame is outvoted', () => {
  const measured = frames({ age: 12 }, { yaw: -20, age: 19 }, { yaw: 20, age: 21 }, { age: 22 });
  expect(decide(steps, measured)).toEqual({
    finding: 'passed',
    estimatedAge: 20,
    template: [0, 0],
  });
});

test('a median under 18 is reported even when the steps were not followed', () => {
  const measured = frames({ age: 16 }, { age: 17 }, { age: 18 }, { age: 40 });
  expect(decide(steps, measured)).toMatchObject({ finding: 'underage', estimatedAge: 17.5 });
});

test.each([
  ['no_face', { light: 200, faces: [] }],
  ['two_faces', { light: 200, faces: [face(), face()] }],
  ['too_dark', { light: 30, faces: [] }],
])('a bad picture asks for a retake: %s', (reason, bad) => {
  expect(decide(steps, good.with(2, bad))).toEqual({ finding: 'retake', reason });
});

test('one picture shown for every step never passes, whatever the order', () => {
  fc.assert(
    fc.property(fc.double({ min: -90, max: 90 }), (yaw) => {
      expect(decide(pickSteps(), turning(yaw, yaw, yaw, yaw)).finding).not.toBe('passed');
    }),
    { seed: 1 },
  );
});

test('the order varies, and always holds two fronts and both turns', () => {
  const orders = Array.from({ length: 200 }, pickSteps);
  expect(new Set(orders.map(String)).size).toBeGreaterThan(1);
  for (const order of orders) expect(order.toSorted()).toEqual(['front', 'front', 'left', 'right']);
});
