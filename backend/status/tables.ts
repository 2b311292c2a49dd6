import type { Row } from '../database/tables';

declare module '../database/tables' {
  interface Tables {
    last_mail_failure: { failed_at: Date; cause: string; ongoing: boolean };
  }
}

export type MailFailure = Row<'last_mail_failure'>;
