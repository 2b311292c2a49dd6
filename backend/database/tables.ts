import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { ConversationTables } from '../conversations/tables';
import type { MemberTables } from '../members/tables';
import type { ModerationTables } from '../moderation/tables';
import type { NotificationTables } from '../notifications/tables';
import type { OceanTables } from '../ocean/tables';
import type { PremiumTables } from '../premium/tables';
import type { PrivacyTables } from '../privacy/tables';
import type { ProfileTables } from '../profiles/tables';
import type { RealtimeTables } from '../realtime/tables';
import type { Mode } from '../server/settings';
import type { VerificationTables } from '../verification/tables';

export interface Tables
  extends
    AccountTables,
    ConversationTables,
    MemberTables,
    ModerationTables,
    NotificationTables,
    OceanTables,
    PremiumTables,
    PrivacyTables,
    ProfileTables,
    RealtimeTables,
    VerificationTables {
  installation: { mode: Mode; local_secret: string | null };
}

export type Database = Kysely<Tables>;
