import { setTimeout } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  send(mail: Mail, attempt?: { isRetry: boolean }): Promise<void>;
  /** Drops the connections to the mail server, which would keep the process alive. */
  close?(): void;
}

/** What Nodemailer adds to an error. */
export interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** Options in the query of `SMTP_URL` override these. Nodemailer's time-outs run to ten minutes. */
const OPTIONS = {
  pool: true,
  maxConnections: 5,
  idleTimeout: 5_000,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 45_000,
} as const;

/** For one mail, its wait for a free connection included. */
const DEADLINE_MS = 90_000;

/** A server that allows fewer connections than the pool opens turns the others away with this. */
const BUSY = { code: 421, tries: 10, pauseMs: 500 };

export function smtpMailer({ smtpUrl, contactEmail }: Settings): Mailer {
  const transport = createTransport(
    { ...OPTIONS, url: smtpUrl ?? undefined },
    { from: { name: 'Bottle', address: contactEmail ?? 'bottle@localhost' } },
  );
  return {
    async send({ to, ...mail }) {
      const signal = AbortSignal.timeout(DEADLINE_MS);
      for (let tries = 1; ; tries += 1) {
        try {
          await transport.sendMail({ ...mail, to: { name: '', address: to }, signal });
          return;
        } catch (error) {
          if ((error as SmtpError).responseCode !== BUSY.code || tries === BUSY.tries) throw error;
          await setTimeout(BUSY.pauseMs);
        }
      }
    },
    close: () => transport.close({ force: true }),
  };
}

const NO_SUCH_MAILBOX = [501, 550, 551, 553, 556];
/** The same codes turn down a sender who may not relay, which is for the operator to mend. */
const SENDER_REFUSED = /^\d+[ -](5\.7\.|relay)/i;

/** The mail server says that this address takes no mail, so that trying again is no use. */
export function isAddressRefused(error: unknown): boolean {
  const { command, response = '', responseCode = 0 } = error as SmtpError;
  return (
    command === 'RCPT TO' &&
    NO_SUCH_MAILBOX.includes(responseCode) &&
    !SENDER_REFUSED.test(response)
  );
}
