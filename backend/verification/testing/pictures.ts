import sharp from 'sharp';

/** The same scene as other pixels, as a second shot would be. */
export async function reshot(picture: Buffer | Promise<Buffer>, take: number): Promise<Buffer> {
  return sharp(await picture)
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
