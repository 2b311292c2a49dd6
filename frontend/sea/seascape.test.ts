import { lightOf, seascapeOf } from './seascape';

test.each([
  [320, 568, 20],
  [320, 568, 47],
  [320, 693, 59],
  [375, 812, 47],
  [844, 390, 0],
])(
  'at %i by %i under a notch of %i, the sun and the moon stay clear of the title',
  (width, height, notch) => {
    const barBottom = notch + 62;
    const scape = seascapeOf('reading', { width, height }, barBottom);

    for (const night of [true, false]) {
      const { y, radius } = lightOf(scape, night);
      expect(Math.round(y - radius)).toBeGreaterThanOrEqual(barBottom);
      expect(y).toBeLessThanOrEqual(scape.horizon);
    }
  },
);
