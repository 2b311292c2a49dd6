import { darkColours, lightColours } from './colours';
import { WELCOME_SEA } from './sea-colours';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const PAIRS = [
  ...['text', 'hint', 'accent', 'danger', 'success'].flatMap((ink) =>
    ['ground', 'card', 'field', 'tint'].map((ground) => [ink, ground]),
  ),
  ['white', 'brand'],
  ['white', 'dangerFill'],
  ['ink', 'paper'],
  ['inkHint', 'paper'],
];

test.each([
  ['light', lightColours],
  ['dark', darkColours],
])('every %s text colour has AA contrast on its grounds', (_, colours) => {
  expect(PAIRS.filter(([ink, ground]) => contrast(colours[ink], colours[ground]) < 4.5)).toEqual(
    [],
  );
});

test('Welcome’s white text has AA contrast on every wave', () => {
  expect(WELCOME_SEA.waves.filter((wave) => contrast('#ffffff', wave) < 4.5)).toEqual([]);
});
