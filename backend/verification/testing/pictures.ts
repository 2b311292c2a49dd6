import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const FOLDER = fileURLToPath(new URL('../../../../shared/faces', import.meta.url));

/** Says so when tests must be skipped. In CI the pictures are required, so their tests fail. */
export function canUseFaces(): boolean {
  if (existsSync(FOLDER) || process.env.CI === 'true') return true;
  process.stderr.write(`Skipped the tests that need face pictures: ${FOLDER} is absent.\n`);
  return false;
}

export function facePicture(name: string): Buffer {
  return readFileSync(`${FOLDER}/${name}.jpg`);
}

/** One of the four composite people, `a` to `d`, following the steps. */
export function posing(person: string, steps: string[]): Buffer[] {
  return steps.map((step) => facePicture(`composite-${person}-${step}`));
}

/** The same scene as other pixels, as a second shot would be. */
export function reshot(picture: Buffer, take: number): Promise<Buffer> {
  return sharp(picture)
    .linear(1, -2 * take)
    .jpeg({ quality: 92 })
    .toBuffer();
}

export function blankPicture(width = 640, height = 480, background = '#9ab') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function sideBySide(...pictures: Buffer[]): Promise<Buffer> {
  return sharp(pictures, { join: { across: pictures.length } })
    .jpeg()
    .toBuffer();
}

/** How an iPhone's HEIC file begins. */
export const HEIC_FILE = Buffer.from(
  '\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(256, '\0'),
  'latin1',
);

/** Stored on its side, as phones do, with the tag that turns it upright and a GPS position. */
export function taggedSideways(upright: Buffer): Promise<Buffer> {
  return sharp(upright)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '46/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();
}
