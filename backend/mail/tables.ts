import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    /** A row has either a `composer`, or a subject, a text and headers. */
    mail_queue: {
      id: Generated<number>;
      recipient: string;
      composer: string | null;
      subject: string | null;
      text: string | null;
      headers: Record<string, string> | null;
      attempts: Generated<number>;
      content_refused: Generated<boolean>;
      due_at: Date;
      claimed_until: Date | null;
    };
    last_mail_failure: {
      failed_at: Date;
      cause: string;
      down_since: Date | null;
      recovered_at: Date | null;
    };
    dead_addresses: { user_id: string; refused_at: Date };
  }
}
