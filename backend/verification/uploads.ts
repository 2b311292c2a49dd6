import type { ErrorCode } from '@bottle/protocol/errors';
import { MAX_PICTURE_BYTES, MAX_PICTURE_PIXELS } from '@bottle/protocol/limits';
import type { PictureCause } from '@bottle/protocol/verification';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context/context';
import type { Api } from '../http/topic';
import { Refusal, TryLater } from '../platform/errors';
import { ModelsBusy, modelsOf } from './models/model-thread';
import { cleanPicture } from './pictures';

const UPLOADS = { points: 60, duration: 10 * 60 };
/** Room for a form's boundaries and headers. */
const FORM_OVERHEAD = 64 * 1024;

// Uploads wait their turn unread, so that a burst takes neither the memory nor the main thread from
// chat. What the app has shrunk is small, and never waits behind a large one.
const SMALL_UPLOAD = 1024 * 1024;
const smallUploads = pLimit(2);
const largeUploads = pLimit(2);
/** A small upload's turn passes on after this long, so that a slow phone holds nobody up. */
const TURN_MS = 250;

const REFUSALS: Record<PictureCause, [ErrorCode, string]> = {
  not_a_picture: ['invalid', 'That file is not a picture. Send a JPEG, PNG or WebP.'],
  heic: ['invalid', 'That picture is in HEIC format. Convert it to JPEG first.'],
  damaged: ['invalid', 'That picture is truncated or damaged.'],
  file_size: ['too_large', `That file is over ${MAX_PICTURE_BYTES / 1024 / 1024} MB.`],
  pixel_count: [
    'too_large',
    `That picture has too many pixels. A camera's JPEG may have ${MAX_PICTURE_PIXELS / 1e6} megapixels, and a progressive JPEG, an interlaced PNG or a WebP fewer. Send a smaller copy.`,
  ],
};

interface Form {
  field: string;
  count: number;
  /** The longer side that each picture is reduced to. */
  side: number;
  /** The request waits for the models, so it is refused before decoding if they have no room. */
  waitsForModels?: boolean;
}

/** Gives a reader that turns a request into exactly `count` clean JPEGs, or refuses it. */
export async function pictureReader(
  api: Api,
  context: Context,
  form: Form,
): Promise<(request: FastifyRequest) => Promise<[Buffer, ...Buffer[]]>> {
  // One byte over the limit is kept, which is how `cleanPicture` comes to name the cause.
  await api.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: MAX_PICTURE_BYTES + 1, files: form.count, fields: 10, fieldSize: 1024 },
  });
  // The server's own answer to a bare picture would be to send JSON.
  api.addHook('onRequest', async ({ routeOptions, headers }) => {
    const isForm = /^multipart\/form-data/i.test(headers['content-type'] ?? '');
    if (routeOptions.schema?.consumes && !isForm) throw malformed(form);
  });
  const uploads = new RateLimiterMemory(UPLOADS);
  let cleaning = 0;

  async function cleanAll(files: Buffer[]): Promise<Buffer[]> {
    // One place is left for the face check that may be next.
    if (form.waitsForModels && cleaning >= modelsOf(context).room - 1) throw new ModelsBusy();
    cleaning += 1;
    try {
      const pictures: Buffer[] = [];
      for (const file of files) {
        const { jpeg, cause } = await cleanPicture(file, form.side);
        if (cause) throw refusal(cause, form);
        pictures.push(jpeg);
      }
      return pictures;
    } finally {
      cleaning -= 1;
    }
  }

  return async (request) => {
    if (context.settings.rateLimits) {
      await uploads.consume(request.caller.id).catch(({ msBeforeNext }: RateLimiterRes) => {
        throw new TryLater('rate_limited', 'Too many pictures. Wait a while.', msBeforeNext / 1000);
      });
    }
    const read = (): Promise<Buffer[]> => readFiles(request, form).then(cleanAll);
    const isLarge = sizeOf(request, form) > SMALL_UPLOAD;
    const [first, ...others] = await (isLarge ? largeUploads(read) : inShortTurn(read));
    if (!first || others.length + 1 !== form.count) throw malformed(form);
    return [first, ...others];
  };
}

function inShortTurn<T>(work: () => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    void smallUploads(() => Promise.race([work().then(resolve, reject), setTimeout(TURN_MS)]));
  });
}

/** The bytes that a request declares, or else the most that it may hold. */
function sizeOf({ headers }: FastifyRequest, form: Form): number {
  const most = form.count * MAX_PICTURE_BYTES + FORM_OVERHEAD;
  const size = Number(headers['content-length'] ?? most);
  if (size > most) throw refusal('file_size', form);
  return size;
}

async function readFiles(request: FastifyRequest, form: Form): Promise<Buffer[]> {
  // Its sender left while it waited, and reading it would never end.
  if (request.raw.destroyed) throw malformed(form);
  const files: Buffer[] = [];
  try {
    for await (const part of request.files()) {
      const file = await part.toBuffer();
      if (part.fieldname === form.field) files.push(file);
    }
  } catch {
    throw malformed(form);
  }
  return files;
}

function refusal(cause: PictureCause, { field }: Form): Refusal {
  return new Refusal(...REFUSALS[cause], { field, cause });
}

function malformed({ field, count }: Form): Refusal {
  const files = count === 1 ? 'one file' : `${count} files`;
  return new Refusal('invalid', `Send a multipart form with ${files} named "${field}".`, { field });
}
