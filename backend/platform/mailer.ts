import { setTimeout } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import type { Settings } from './settings';
import { isThisMachine } from './this-machine';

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
  message?: string;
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

/** The longest that one mail may take, including its wait for a free connection. */
const DEADLINE_MS = 90_000;

/** A server that allows fewer connections than the pool opens turns the others away with this. */
const BUSY = { code: 421, tries: 10, pauseMs: 500 };

export function smtpMailer({ smtpUrl, contactEmail }: Settings): Mailer {
  const transport = createTransport(
    {
      ...OPTIONS,
      url: smtpUrl ?? undefined,
      ...(smtpUrl && needsTls(smtpUrl) && { requireTLS: true }),
    },
    {
      from: { name: 'Bottle', address: contactEmail ?? 'bottle@localhost' },
      // Keeps out-of-office replies, which bear real names, out of the contact inbox (RFC 3834).
      headers: { 'Auto-Submitted': 'auto-generated' },
    },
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

/** Mail to another host is encrypted, unless the URL says in so many words that it needn't be. */
function needsTls(smtpUrl: string): boolean {
  const { hostname, searchParams } = new URL(smtpUrl);
  const isTurnedOff =
    searchParams.get('requireTLS') === 'false' || searchParams.get('ignoreTLS') === 'true';
  return !isThisMachine(hostname) && !isTurnedOff;
}

/** RFC 3463's codes for a bad destination, and the words of servers that use no such codes. */
const NO_SUCH_RECIPIENT = [
  /^(556|5\d\d[ -]5\.1\.(1|2|3|6|10))\b/,
  /\b(no such|unknown|invalid|unrouteable) (user|mailbox|recipient|address)/i,
  /\b(user|mailbox|recipient|address|account) (unknown|not found|does not exist|doesn't exist)/i,
];
/** Many servers check the sender only at RCPT, and then use the same codes and words. */
const ABOUT_SENDER = /^\d+[ -]5\.(7\.|1\.[78]\b)|sender|\bauth|relay(ing| access)? (denied|not)/i;

/**
 * The mail server clearly says that this address doesn't exist, so that trying again is no use.
 * Any other refusal is for the operator to mend.
 */
export function isAddressRefused(error: unknown): boolean {
  const { command, response = '', responseCode = 0 } = error as SmtpError;
  const words = response.replace(/\S+@\S+ ?/g, '');
  return (
    command === 'RCPT TO' &&
    responseCode >= 500 &&
    NO_SUCH_RECIPIENT.some((pattern) => pattern.test(words)) &&
    !ABOUT_SENDER.test(words)
  );
}
