import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const REFUSALS = {
  refuses: [451, '4.3.0 Try again later'],
  'knows nobody': [550, '5.1.1 No such mailbox'],
  'relays nothing': [550, '5.7.1 Relaying denied'],
};

type Mood = 'accepts' | 'never greets' | 'never answers' | keyof typeof REFUSALS;

/** A real mail server on loopback, whose mood a test sets. */
export async function startSmtp({ maxClients = Infinity } = {}) {
  const smtp = {
    mood: 'accepts' as Mood,
    /** How often it was asked to take a mail. */
    offers: 0,
    /** It keeps its answer to an offer back until this resolves. */
    pause: undefined as Promise<unknown> | undefined,
    received: [] as { to: string[]; source: string }[],
  };

  const server = new SMTPServer({
    maxClients,
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, proceed) {
      if (smtp.mood !== 'never greets') proceed();
    },
    async onRcptTo(_address, _session, proceed) {
      smtp.offers += 1;
      await smtp.pause;
      const [responseCode, message] = REFUSALS[smtp.mood] ?? [];
      if (responseCode) proceed(Object.assign(new Error(message), { responseCode }));
      else if (smtp.mood === 'accepts') proceed();
    },
    async onData(stream, { envelope }, done) {
      const source = await text(stream);
      smtp.received.push({ to: envelope.rcptTo.map(({ address }) => address), source });
      done();
    },
  });
  // A client that gives up resets its connection.
  server.on('error', () => {});
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
