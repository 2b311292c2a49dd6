import { clientFrame, type ClientFrame } from '@bottle/protocol/socket';
import { z } from 'zod';

/** What an answer needs to name the message that it is about. */
const messageName = z.object({
  type: z.literal('message.send'),
  conversationId: z.string().max(100).catch(''),
  clientId: z.string().max(100),
});
export type MessageName = Omit<z.infer<typeof messageName>, 'type'>;

export type Frame =
  | ClientFrame
  | { type: 'malformed'; problem: string; message?: MessageName }
  | { type: 'over_limit'; conversationId?: string; message?: MessageName };

const inConversation = z.object({ conversationId: z.string().max(100) });

/** Undefined unless it is JSON. */
export function parseFrame(bytes: Buffer): unknown {
  try {
    return JSON.parse(bytes.toString());
  } catch {
    return undefined;
  }
}

export function isPing(json: unknown): boolean {
  return (json as { type?: unknown } | null | undefined)?.type === 'ping';
}

/** Reads only what its refusal has to name: the text of a frame past the limit costs nothing. */
export function overLimit(json: unknown): Frame {
  const message = messageName.safeParse(json).data;
  return { type: 'over_limit', ...inConversation.safeParse(json).data, message };
}

export function readFrame(json: unknown): Frame {
  if (json === undefined) return { type: 'malformed', problem: 'A frame is one JSON object.' };

  const parsed = clientFrame.safeParse(json);
  if (parsed.success) return parsed.data;
  const problem = parsed.error.issues
    .map(({ path, message }) => `${path.join('.') || 'frame'}: ${message}`)
    .join('; ');
  return { type: 'malformed', problem, message: messageName.safeParse(json).data };
}
