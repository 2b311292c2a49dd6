// Draws the icons, the splash picture and the picture in a link's preview from the app's own bottle:
//   npx tsx --tsconfig scripts/icons/tsconfig.json scripts/icons/draw.mjs
import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';
import { BOTTLE, BottleArt } from '../../frontend/sea/bottle-art';
import { DAY_SEA, WELCOME_SEA } from '../../frontend/theme/sea-colours';

const SIDE = 1024;
const fileOf = (name) => fileURLToPath(new URL(`../../frontend/${name}`, import.meta.url));

function bottle(height) {
  const art = renderToStaticMarkup(createElement(BottleArt, { height }));
  const width = (height * BOTTLE.width) / BOTTLE.height;
  return `<g transform="translate(${SIDE / 2} ${SIDE / 2}) rotate(24) translate(${-width / 2} ${-height / 2})">${art}</g>`;
}

function wave(y, shift, colour) {
  const crests = 'q160 -70 320 0t320 0'.repeat(3);
  return `<path d="M${-shift} ${y}${crests}V${SIDE}H0Z" fill="${colour}"/>`;
}

const [far, near] = ['#2f7aff', WELCOME_SEA.waves[3]];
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
  await picture.png({ compressionLevel: 9 }).toFile(fileOf(`${name}.png`));
}

// It has no words, so one picture serves every language. Messengers may crop it to its middle square.
const PREVIEW = { width: 1200, height: 630 };
const swell = (depth, y, shift) =>
  `<path d="M${-shift} ${y}${'q110 -36 220 0t220 0'.repeat(4)}V${PREVIEW.height}H0Z" fill="${DAY_SEA.waves[depth]}"/>`;
const dawn = DAY_SEA.sky.map((colour, at) => `<stop offset="${at / 2}" stop-color="${colour}"/>`);
const preview = `<svg xmlns="http://www.w3.org/2000/svg" width="${PREVIEW.width}" height="${PREVIEW.height}">
  <linearGradient id="dawn" x2="0" y2="1">${dawn.join('')}</linearGradient>
  <rect width="${PREVIEW.width}" height="360" fill="url(#dawn)"/>
  <g fill="${DAY_SEA.light}"><circle cx="900" cy="300" r="150" opacity=".22"/><circle cx="900" cy="300" r="105"/></g>
  ${swell(0, 320, 40)}${swell(1, 395, 190)}
  <g transform="translate(${(PREVIEW.width - SIDE) / 2} -195)">${bottle(520)}</g>
  ${swell(2, 490, 90)}${swell(3, 570, 300)}
</svg>`;
await sharp(Buffer.from(preview)).png({ palette: true }).toFile(fileOf('public/icons/preview.png'));

// For the server's copy of Welcome, whose style sheet gives it a size.
const plainBottle = renderToStaticMarkup(createElement(BottleArt)).replace(
  / width="\d+" height="\d+"/,
  '',
);
writeFileSync(fileOf('assets/bottle.svg'), plainBottle);
