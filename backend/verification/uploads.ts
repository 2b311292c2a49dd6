import type { ErrorCode } from '@bottle/protocol/errors';
import { MAX_PICTURE_BYTES, MAX_PICTURE_PIXELS } from '@bottle/protocol/limits';
import type { PictureCause } from '@bottle/protocol/verification';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context/context';
import type { Api } from '../http/topic';
import { Refusal, TryLater } from '../platform/errors';
import { cleanPicture } from './pictures';

const UPLOADS = { points: 60, duration: 10 * 60 };
/** Room for a form's boundaries and headers. */
const FORM_OVERHEAD = 64 * 1024;

const REFUSALS: Record<PictureCause, [ErrorCode, string]> = {
  not_a_picture: ['invalid', 'That file is not a picture. Send a JPEG, PNG or WebP.'],
  heic: ['invalid', 'That picture is in HEIC format. Convert it to JPEG first.'],
  damaged: ['invalid', 'That picture is truncated or damaged.'],
  file_size: ['too_large', `That file is over ${MAX_PICTURE_BYTES / 1024 / 1024} MB.`],
  pixel_count: ['too_large', `That picture is over ${MAX_PICTURE_PIXELS / 1e6} megapixels.`],
};

interface Form {
  field: string;
  count: number;
  /** The longer side that each picture is reduced to. */
  side: number;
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

  return async (request) => {
    if (context.settings.rateLimits) {
      await uploads.consume(request.caller.id).catch(({ msBeforeNext }: RateLimiterRes) => {
        throw new TryLater('rate_limited', 'Too many pictures. Wait a while.', msBeforeNext / 1000);
      });
    }
    const pictures: Buffer[] = [];
    for (const file of await readFiles(request, form)) {
      const { jpeg, cause } = await cleanPicture(file, form.side);
      if (cause) throw refusal(cause, form);
      pictures.push(jpeg);
    }
    const [first, ...others] = pictures;
    if (!first || pictures.length !== form.count) throw malformed(form);
    return [first, ...others];
  };
}

async function readFiles(request: FastifyRequest, form: Form): Promise<Buffer[]> {
  if (Number(request.headers['content-length']) > form.count * MAX_PICTURE_BYTES + FORM_OVERHEAD) {
    throw refusal('file_size', form);
  }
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
