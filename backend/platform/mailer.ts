import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Nodemailer's own run to ten minutes. Options in the query of `SMTP_URL` override these. */
const TIME_OUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export function smtpMailer({ smtpUrl, contactEmail }: Settings): Mailer {
  const transport = createTransport(
    { ...TIME_OUTS, url: smtpUrl ?? undefined },
    { from: { name: 'Bottle', address: contactEmail ?? 'bottle@localhost' } },
  );
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({ ...mail, to: { name: '', address: to } });
    },
  };
}
