import { keyframesOf } from './track';

test('keyframes hold the first pose, carry values forward and ease towards each step', () => {
  const keyframes = keyframesOf([
    { at: 100, x: 5, opacity: 0 },
    { at: 400, scale: 2, scaleY: 0.5, ease: 'ease-in' },
  ]);

  expect(keyframes).toMatchObject([
    { offset: 0, opacity: 0, ease: 'linear' },
    { offset: 0.25, ease: 'ease-in' },
    { offset: 1, opacity: 0, x: 5, y: 0, turn: 0, scaleX: 2, scaleY: 1 },
  ]);
});
