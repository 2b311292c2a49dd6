import { expect, test } from 'vitest';
import { decidePhoto } from './photo-decision';

const template = [0, 0];
const photo = (distances, nudity = 0) => ({
  light: 200,
  nudity,
  faces: distances.map((distance) => ({ yaw: 0, age: 30, embedding: [distance, 0] })),
});

test.each([
  [photo([0.55], 0.5), 'accepted'],
  [photo([0.56]), 'other_face'],
  [photo([]), 'no_face'],
  [photo([0, 0.9]), 'two_faces'],
  [photo([0], 0.51), 'nudity'],
])('case %#', (measured, verdict) => {
  expect(decidePhoto(measured, template, 'production')).toBe(verdict);
  expect(decidePhoto(measured, template, 'local')).toBe(verdict);
});

test('a missing template skips the match in local mode only, and never the nudity check', () => {
  expect(decidePhoto(photo([0]), null, 'local')).toBe('accepted');
  expect(decidePhoto(photo([0], 0.9), null, 'local')).toBe('nudity');
  expect(decidePhoto(photo([0]), null, 'production')).toBe('other_face');
});
