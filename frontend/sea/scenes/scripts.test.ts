import { seascapeOf } from '../seascape';
import { posesOf } from '../track';
import { findScript, throwScript, throwBackScript } from './scripts';

const WINDOWS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1440, height: 900 },
];

describe.each(WINDOWS)('in a window of $width by $height', (window) => {
  const frame = { x: 20, y: 180, width: Math.min(560, window.width - 40), height: 200 };
  const scripts = {
    throw: throwScript(seascapeOf('ocean', window), frame),
    find: findScript(seascapeOf('reading', window), frame),
    throwBack: throwBackScript(seascapeOf('reading', window), frame),
  };

  test.each(Object.entries(scripts))('%s plays in order and ends within 2 s', (_, script) => {
    expect(script.duration).toBeLessThan(2000);
    for (const track of [script.paper, script.roll, script.bottle, script.scroll, script.cork]) {
      const times = track.map(({ at }) => at);
      expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
      expect(times.at(-1)).toBeLessThanOrEqual(script.duration);
    }
  });

  test.each(['throw', 'throwBack'] as const)(
    '%s keeps the bottle in sight until it sinks',
    (name) => {
      const poses = posesOf(scripts[name].bottle);
      for (const { x, y } of poses) {
        expect(x).toBeGreaterThan(0);
        expect(x).toBeLessThan(window.width);
        expect(y).toBeGreaterThan(0);
        expect(y).toBeLessThan(window.height);
      }
      expect(poses.at(-1)?.opacity).toBe(0);
    },
  );

  test('a find ends on the open paper, with the bottle where throwing back picks it up', () => {
    expect(posesOf(scripts.find.paper).at(-1)?.y).toBe(0);
    const { x, y, scale, turn } = posesOf(scripts.throwBack.bottle)[0]!;
    expect(posesOf(scripts.find.bottle).at(-1)).toMatchObject({ x, y, scale, turn });
  });
});
