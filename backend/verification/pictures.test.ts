import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { pixelsOf, cleanPicture } from './pictures';
import { blankPicture, HEIC_FILE, sideBySide, taggedSideways } from './testing/pictures';

const noisy = () =>
  sharp({
    create: { width: 900, height: 700, channels: 3, noise: { type: 'gaussian', sigma: 30 } },
  });

test.each([
  ['a JPEG', () => noisy().jpeg()],
  ['a progressive JPEG', () => noisy().jpeg({ progressive: true })],
  ['a CMYK JPEG', () => noisy().toColourspace('cmyk').jpeg()],
  ['a grey PNG', () => noisy().toColourspace('b-w').png()],
  ['a 16-bit PNG with transparency', () => noisy().ensureAlpha(0.5).toColourspace('rgb16').png()],
  ['a WebP', () => noisy().webp()],
])('%s becomes RGB within the size asked for, and is refused when cut short', async (_, make) => {
  const file = await make().toBuffer();
  const { data, width, height } = await pixelsOf((await cleanPicture(file, 450)).jpeg);
  expect([width, height, data.length]).toEqual([450, 350, 450 * 350 * 3]);

  for (const share of [0.001, 0.5, 0.95]) {
    const cut = file.subarray(0, Math.ceil(file.length * share));
    expect((await cleanPicture(cut, 450)).cause).toBe('damaged');
  }
});

test('a JPEG with rotation and GPS tags comes out upright with no metadata', async () => {
  const halves = ['#f00', '#00f'].map((colour) => blankPicture(100, 80, colour).png().toBuffer());
  const upload = await taggedSideways(await sideBySide(...(await Promise.all(halves))));
  expect(await sharp(upload).metadata()).toMatchObject({ orientation: 6, width: 80 });

  const { jpeg } = await cleanPicture(upload, 640);
  const { exif, xmp, iptc, icc, orientation } = await sharp(jpeg).metadata();
  expect([exif, xmp, iptc, icc, orientation].filter(Boolean)).toEqual([]);
  const { data, width } = await pixelsOf(jpeg);
  expect(width).toBe(200);
  expect(data[0]).toBeGreaterThan(200);
});

test.each([
  ['an empty file', () => Buffer.alloc(0), 'not_a_picture'],
  ['text', () => Buffer.from('Bonjour'), 'not_a_picture'],
  ['an SVG', () => Buffer.from('<svg width="9" height="9"/>'), 'not_a_picture'],
  ['HEIC', () => HEIC_FILE, 'heic'],
  ['over 10 MB', () => Buffer.alloc(10 * 1024 * 1024 + 1), 'file_size'],
  ['over 50 megapixels', () => blankPicture(7072, 7072).jpeg().toBuffer(), 'pixel_count'],
  [
    'a progressive JPEG too heavy to hold',
    () =>
      blankPicture(5000, 5000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer(),
    'pixel_count',
  ],
  [
    'an interlaced PNG too heavy to hold',
    () =>
      blankPicture(5000, 3000)
        .toColourspace('rgb16')
        .png({ progressive: true, compressionLevel: 1 })
        .toBuffer(),
    'pixel_count',
  ],
  ['a PNG with endless rows', () => blankPicture(500_000, 8).png().toBuffer(), 'pixel_count'],
])('%s is refused by name', async (_, make, cause) => {
  expect(await cleanPicture(await make(), 640)).toEqual({ jpeg: null, cause });
});

test('a corrupted picture is refused or usable, never a crash', async () => {
  const file = await blankPicture(64, 48).jpeg().toBuffer();
  await fc.assert(
    fc.asyncProperty(fc.nat(file.length - 1), fc.nat(255), async (at, byte) => {
      const { jpeg, cause } = await cleanPicture(Buffer.from(file.with(at, byte)), 64);
      expect(cause ?? (await pixelsOf(jpeg)).width).toBeTruthy();
    }),
    { seed: 1, numRuns: 60 },
  );
});

test.each([
  ['a 48-megapixel photo', () => blankPicture(8064, 6048).jpeg()],
  ['a panorama', () => blankPicture(14_000, 3500).jpeg()],
  [
    'a 24-megapixel photo saved as progressive',
    () => blankPicture(5712, 4284).jpeg({ progressive: true }),
  ],
  [
    'a 16-bit screenshot',
    () => blankPicture(1320, 2868).ensureAlpha().toColourspace('rgb16').png(),
  ],
])("%s, a phone's ordinary picture, fits", async (_, make) => {
  expect((await cleanPicture(await make().toBuffer(), 640)).cause).toBeNull();
});
