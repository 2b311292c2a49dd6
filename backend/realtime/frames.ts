import { clientFrame, type ClientFrame } from '@bottle/protocol/socket';
import { z } from 'zod';

/** What an answer needs to name the message that it is about. */
const messageName = z.object({
  type: z.literal('message.send'),
  conversationId: z.string().max(100).catch(''),
  clientId: z.string().max(100),
});
export type MessageName = Omit<z.infer<typeof messageName>, 'type'>;

export type Frame = ClientFrame | { type: 'malformed'; problem: string; message?: MessageName };

export function readFrame(bytes: Buffer): Frame {
  let json: unknown;
  try {
    json = JSON.parse(bytes.toString());
  } catch {
    return { type: 'malformed', problem: 'A frame is one JSON object.' };
  }

  const parsed = clientFrame.safeParse(json);
  if (parsed.success) return parsed.data;
  const problem = parsed.error.issues
    .map(({ path, message }) => `${path.join('.') || 'frame'}: ${message}`)
    .join('; ');
  return { type: 'malformed', problem, message: messageName.safeParse(json).data };
}
