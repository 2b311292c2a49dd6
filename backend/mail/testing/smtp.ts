import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

type Mood = 'accepts' | 'refuses' | 'never greets' | 'never answers';

/** A real mail server on loopback, whose mood a test sets. */
export async function startSmtp() {
  const smtp = {
    mood: 'accepts' as Mood,
    connections: 0,
    received: [] as { to: string[]; source: string }[],
  };

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, proceed) {
      smtp.connections += 1;
      if (smtp.mood !== 'never greets') proceed();
    },
    onRcptTo(_address, _session, proceed) {
      if (smtp.mood === 'refuses') proceed(new Error('Mailbox unavailable'));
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
