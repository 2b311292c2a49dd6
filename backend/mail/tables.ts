import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    mail_queue: {
      id: Generated<number>;
      recipient: string;
      subject: string;
      text: string;
      headers: Record<string, string>;
      attempts: Generated<number>;
      due_at: Date;
      claimed_until: Date | null;
    };
  }
}
