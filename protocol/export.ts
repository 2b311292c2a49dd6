import { z } from 'zod';
import { conversation, message, revealCard } from './conversations';
import { SANCTION_REASONS } from './errors';
import { id, instant } from './fields';
import { verificationState } from './me';
import { ownBottle } from './ocean';
import { device, preferences } from './preferences';
import { subscription } from './premium';
import { ownProfile } from './profile';
import { moderationExport } from './trust';

const dated = z.object({ createdAt: instant });
const cardText = revealCard.omit({ photoUrl: true });

const exportedConversation = conversation
  .pick({
    id: true,
    alias: true,
    state: true,
    bottleText: true,
    bottleIsMine: true,
    reveal: true,
    createdAt: true,
    closedAt: true,
  })
  .extend({
    ownAlias: z.string(),
    /** Deleted from the member's History. Only their own side of it is exported. */
    hidden: z.boolean(),
    card: cardText.nullable(),
    ownCard: cardText.nullable(),
    messages: z.array(
      message.pick({
        seq: true,
        mine: true,
        text: true,
        createdAt: true,
        help: true,
        caution: true,
      }),
    ),
  });
export type ExportedConversation = z.infer<typeof exportedConversation>;

/** `GET /me/export`. The answer is cut down to these fields, so nothing else can slip out. */
export const memberExport = z.object({
  exportedAt: instant,
  account: z.object({
    id,
    email: z.string().nullable(),
    birthDate: z.string().nullable(),
    country: z.string().nullable(),
    status: z.string(),
    sanction: z
      .object({
        reason: z.enum(SANCTION_REASONS),
        note: z.string().nullable(),
        automatic: z.boolean(),
      })
      .nullable(),
    verification: verificationState,
    trustScore: z.int(),
    createdAt: instant,
  }),
  preferences,
  mailRefusedAt: instant
    .nullable()
    .default(null)
    .describe('When the address was found not to exist'),
  profile: ownProfile
    .pick({ firstName: true, bio: true, socialLinks: true })
    .extend({ photo: z.string().nullable().describe('A JPEG, as a data URL') }),
  faceCheck: z
    .object({ consentedAt: instant, failedAttempts: z.int(), hasTemplate: z.boolean() })
    .nullable(),
  sessions: z.array(dated.extend({ lastUsedAt: instant })),
  passkeys: z.array(dated.extend({ lastUsedAt: instant.nullable() })),
  devices: z.array(device.extend(dated.shape)),
  subscription: subscription.nullable(),
  purchases: z.array(dated.extend({ productId: z.string() })),
  quotas: z.array(
    z.object({
      month: z.string(),
      bottlesUsed: z.int(),
      pickupsDay: z.string().nullable(),
      pickupsUsed: z.int(),
    }),
  ),
  bottles: z.array(ownBottle),
  watching: z.boolean(),
  finds: z.array(dated.extend({ outcome: z.string() })),
  conversations: z.array(exportedConversation),
  blocks: z.array(dated),
  ...moderationExport.shape,
});
export type MemberExport = z.infer<typeof memberExport>;
