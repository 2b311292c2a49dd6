import { MAX_PICTURE_BYTES, MAX_PICTURE_PIXELS } from '@bottle/protocol/limits';
import type { PictureCause } from '@bottle/protocol/verification';
import pLimit from 'p-limit';
import type { Metadata } from 'sharp';
import type { Pixels } from './models/measurements';

// Checked before decoding, so that no upload reaches libvips' SVG, TIFF or GIF parsers.
const ACCEPTED = /^(?:\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp(?:hei[cxms]|hev[cxms]|m[is]f1)/s;

const MB = 1024 * 1024;
/** The memory that decoding one picture may take. */
const MOST_TO_DECODE = 100 * MB;
/** Measured: libvips keeps up to this many rows of a picture that it reads from top to bottom. */
const ROWS_IN_MEMORY = 2000;

/** Large pictures take turns. What the app has already shrunk never waits behind them. */
const SMALL = 10 * MB;
const turns = { small: pLimit(2), large: pLimit(1) };

export type CleanedPicture = { jpeg: Buffer; cause: null } | { jpeg: null; cause: PictureCause };

/** Re-encodes an upload as an upright JPEG with no metadata, or says why it can't be used. */
export async function cleanPicture(upload: Buffer, side: number): Promise<CleanedPicture> {
  const refuse = (cause: PictureCause): CleanedPicture => ({ jpeg: null, cause });
  if (upload.length > MAX_PICTURE_BYTES) return refuse('file_size');

  const signature = upload.toString('latin1', 0, 12);
  if (!ACCEPTED.test(signature)) return refuse(HEIC.test(signature) ? 'heic' : 'not_a_picture');

  const { default: sharp } = await import('sharp');
  // No picture is read twice, and a cached decoder keeps its memory.
  sharp.cache(false);
  try {
    const header = await sharp(upload, { limitInputPixels: false }).metadata();
    const memory = memoryToDecode(header);
    if (header.width * header.height > MAX_PICTURE_PIXELS || memory > MOST_TO_DECODE) {
      return refuse('pixel_count');
    }

    const jpeg = await turns[memory <= SMALL ? 'small' : 'large'](() =>
      // Some phones write JPEGs that decode in full but with warnings, which sharp would refuse.
      sharp(upload, { autoOrient: true, failOn: 'error' })
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 88 })
        .toBuffer(),
    );
    return { jpeg, cause: null };
  } catch {
    return refuse('damaged');
  }
}

/** In bytes, from the header alone. A progressive or interlaced picture has to be held whole. */
function memoryToDecode(header: Metadata): number {
  const { format, width, height, channels, depth, isProgressive, chromaSubsampling } = header;
  const row = width * channels * (depth === 'ushort' ? 2 : 1);
  // Two bytes for each coefficient, of which the usual subsampling leaves half.
  if (format === 'jpeg' && isProgressive) {
    return row * height * (chromaSubsampling === '4:2:0' ? 1 : 2);
  }
  // A lossless WebP is held whole too, and sharp doesn't say which kind it is.
  if (format === 'webp') return width * height * 4;
  return row * (ROWS_IN_MEMORY + (isProgressive ? height : 0));
}

/** Decodes what `cleanPicture` made. */
export async function pixelsOf(jpeg: Buffer): Promise<Pixels> {
  const { default: sharp } = await import('sharp');
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}
