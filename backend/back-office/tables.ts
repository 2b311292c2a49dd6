import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    moderator_digest: { only_row: Generated<boolean>; morning: Date };
    moderator_sessions: {
      token_hash: Buffer;
      email: string;
      expires_at: Date;
      /** The case that this moderator has open, and since when. */
      case_id: string | null;
      case_opened_at: Date | null;
    };
  }
}
