import { MAX_PICTURE_BYTES, MAX_PICTURE_PIXELS } from '@bottle/protocol/limits';
import type { PictureCause } from '@bottle/protocol/verification';
import type { Pixels } from './models/measurements';

// Checked before decoding, so that no upload reaches libvips' SVG, TIFF or GIF parsers.
const ACCEPTED = /^(?:\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp(?:hei[cxms]|hev[cxms]|m[is]f1)/s;

export type CleanedPicture = { jpeg: Buffer; cause: null } | { jpeg: null; cause: PictureCause };

/** Re-encodes an upload as an upright JPEG with no metadata, or says why it can't be used. */
export async function cleanPicture(upload: Buffer, side: number): Promise<CleanedPicture> {
  const refuse = (cause: PictureCause): CleanedPicture => ({ jpeg: null, cause });
  if (upload.length > MAX_PICTURE_BYTES) return refuse('file_size');

  const signature = upload.toString('latin1', 0, 12);
  if (!ACCEPTED.test(signature)) return refuse(HEIC.test(signature) ? 'heic' : 'not_a_picture');

  const { default: sharp } = await import('sharp');
  try {
    const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
    if (width * height > MAX_PICTURE_PIXELS) return refuse('pixel_count');

    // Some phones write JPEGs that decode in full but with warnings, which sharp would refuse.
    const jpeg = await sharp(upload, { autoOrient: true, failOn: 'error' })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 88 })
      .toBuffer();
    return { jpeg, cause: null };
  } catch {
    return refuse('damaged');
  }
}

/** Decodes what `cleanPicture` made. */
export async function pixelsOf(jpeg: Buffer): Promise<Pixels> {
  const { default: sharp } = await import('sharp');
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}
