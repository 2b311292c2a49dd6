import { createTransport } from 'nodemailer';
import type { Settings } from '../server/settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function smtpMailer({ smtpUrl, contactEmail }: Settings): Mailer {
  const transport = createTransport(smtpUrl ?? undefined, {
    from: { name: 'Bottle', address: contactEmail ?? 'bottle@localhost' },
  });
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({ ...mail, to: { name: '', address: to } });
    },
  };
}
