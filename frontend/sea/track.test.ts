import { keyframesOf } from './track';

test('keyframes hold the first pose, carry values forward and ease towards each step', () => {
  const keyframes = keyframesOf([
    { at: 100, x: 5, opacity: 0 },
    { at: 400, scale: 2, scaleY: 0.5, ease: 'ease-in' },
  ]);

  expect(Object.keys(keyframes)).toEqual(['0.000%', '25.000%', '100.000%']);
  expect(keyframes['0.000%']).toMatchObject({ opacity: 0, animationTimingFunction: 'linear' });
  expect(keyframes['25.000%']).toMatchObject({ animationTimingFunction: 'ease-in' });
  expect(keyframes['100.000%']).toMatchObject({
    opacity: 0,
    transform: [
      { translateX: 5 },
      { translateY: 0 },
      { rotate: '0deg' },
      { scaleX: 2 },
      { scaleY: 1 },
    ],
  });
});
