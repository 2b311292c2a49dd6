import type { Mail, Mailer } from '../platform/mailer';

export interface Mailbox extends Mailer {
  /** Oldest first. */
  read(to?: string): Mail[];
  clear(): void;
}

const CAPACITY = 10_000;

/** Keeps mail in memory, and prints each subject, which is where a sign-in code stands. */
export function localMailbox(print: (line: string) => void): Mailbox {
  const kept: Mail[] = [];
  return {
    async send(mail) {
      if (kept.push(mail) > CAPACITY) kept.shift();
      print(`Mail to ${mail.to}: ${mail.subject}`);
    },
    read: (to) => kept.filter((mail) => to === undefined || mail.to === to),
    clear: () => void kept.splice(0),
  };
}
