// Draws the icons and the splash picture from the app's own bottle:
//   npx tsx --tsconfig scripts/icons/tsconfig.json scripts/icons/draw.mjs
import { fileURLToPath } from 'node:url';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';
import { BOTTLE, BottleArt } from '../../frontend/sea/bottle-art';
import { WELCOME_SEA } from '../../frontend/theme/sea-colours';

const SIDE = 1024;

function bottle(height) {
  const art = renderToStaticMarkup(createElement(BottleArt, { height }));
  const width = (height * BOTTLE.width) / BOTTLE.height;
  return `<g transform="translate(${SIDE / 2} ${SIDE / 2}) rotate(24) translate(${-width / 2} ${-height / 2})">${art}</g>`;
}

function wave(y, shift, colour) {
  const crests = 'q160 -70 320 0t320 0'.repeat(3);
  return `<path d="M${-shift} ${y}${crests}V${SIDE}H0Z" fill="${colour}"/>`;
}

const [far, , , near] = WELCOME_SEA.waves;
const sky = `<rect width="${SIDE}" height="${SIDE}" fill="${WELCOME_SEA.sky[0]}"/>`;
const farWave = wave(600, 60, far);
const nearWave = wave(790, 330, near);
const scene = sky + farWave + bottle(780) + nearWave;

// Android crops its icon to the middle two thirds, in a shape of the phone's choosing.
const cropSafe = 560;

const tile = `<clipPath id="tile"><rect width="${SIDE}" height="${SIDE}" rx="220"/></clipPath><g clip-path="url(#tile)">${scene}</g>`;

const PICTURES = {
  'assets/icon': { content: scene, opaque: true },
  'assets/favicon': { content: tile, size: 96 },
  'assets/android-background': {
    content: sky + wave(570, 60, far) + wave(700, 330, near),
    opaque: true,
  },
  'assets/android-foreground': { content: bottle(cropSafe) },
  'assets/splash': { content: bottle(900), size: 512 },
  'public/icons/192': { content: tile, size: 192 },
  'public/icons/512': { content: tile, size: 512 },
  'public/icons/maskable': { content: scene, size: 512, opaque: true },
  'public/icons/apple': { content: scene, size: 180, opaque: true },
};

for (const [name, { content, size = SIDE, opaque }] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${content}</svg>`;
  const picture = sharp(Buffer.from(svg)).resize(size);
  // The App Store refuses an icon with an alpha channel.
  if (opaque) picture.removeAlpha();
  const file = new URL(`../../frontend/${name}.png`, import.meta.url);
  await picture.png({ compressionLevel: 9 }).toFile(fileURLToPath(file));
}
