import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const REFUSALS = {
  refuses: [451, '4.3.0 Try again later'],
  'has a full mailbox': [452, '4.2.2 Mailbox full'],
  'knows nobody': [550, '5.1.1 No such mailbox'],
  'relays nothing': [550, '5.7.1 Relaying denied'],
  'rejects the sender': [550, '5.1.0 Sender address rejected'],
  'fails to verify the sender': [550, 'Sender verify failed'],
  'wants a password': [550, 'SMTP AUTH is required'],
};

type Mood = 'accepts' | 'never greets' | 'never answers' | keyof typeof REFUSALS;

const freshState = () => ({
  mood: 'accepts' as Mood,
  /** With an address here, the mood applies to it alone. */
  onlyFor: undefined as string | undefined,
  signIns: 0,
  /** How often it was asked to take a mail. */
  offers: 0,
  /** It keeps its answer to an offer back until this resolves. */
  pause: undefined as Promise<unknown> | undefined,
  received: [] as { to: string[]; source: string; secure: boolean }[],
});

/** A real mail server on loopback, whose mood a test sets. It offers STARTTLS if given `tls`. */
export async function startSmtp({
  maxClients = Infinity,
  host = '127.0.0.1',
  tls = undefined,
} = {}) {
  const smtp = freshState();
  const held = new Map<string, Promise<unknown>>();

  const server = new SMTPServer({
    maxClients,
    authOptional: true,
    allowInsecureAuth: true,
    ...(tls ?? { disabledCommands: ['STARTTLS'] }),
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, proceed) {
      if (smtp.mood !== 'never greets') proceed();
    },
    onAuth({ username }, _session, proceed) {
      smtp.signIns += 1;
      proceed(null, { user: username });
    },
    async onRcptTo({ address }, _session, proceed) {
      smtp.offers += 1;
      await (held.get(address) ?? smtp.pause);
      const mood = (smtp.onlyFor ?? address) === address ? smtp.mood : 'accepts';
      const [responseCode, message] = REFUSALS[mood] ?? [];
      if (responseCode) proceed(Object.assign(new Error(message), { responseCode }));
      else if (mood === 'accepts') proceed();
    },
    async onData(stream, { envelope, secure }, done) {
      const source = await text(stream);
      if (source.includes('spam.example')) {
        return done(Object.assign(new Error('5.7.1 Rejected as spam'), { responseCode: 554 }));
      }
      smtp.received.push({ to: envelope.rcptTo.map(({ address }) => address), source, secure });
      done();
    },
  });
  // A client that gives up resets its connection.
  server.on('error', () => {});
  await new Promise((resolve) => server.listen(0, host, resolve));

  return Object.assign(smtp, {
    url: `smtp://${host}:${server.server.address().port}`,
    subjectsTo: (address: string) =>
      smtp.received
        .filter(({ to }) => to.includes(address))
        .map(({ source }) => source.match(/^Subject: (.*)/m)[1]),
    /** Keeps mail to these addresses hanging, until the function that it gives is called. */
    hold(addresses: string[]) {
      let resume;
      const resumed = new Promise((resolve) => (resume = resolve));
      for (const address of addresses) held.set(address, resumed);
      return resume;
    },
    reset: () => void Object.assign(smtp, freshState()),
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
