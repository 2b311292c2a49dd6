import { readFileSync } from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startSmtp } from '../mail/testing/smtp';
import { cannotTestTls, makeCertificate, OTHER_HOST } from '../server/testing/certificate';
import { scratchFolder } from '../testing/folder';
import { isAddressRefused, smtpMailer } from './mailer';

function send(smtpUrl, mail = {}) {
  const mailer = smtpMailer({ smtpUrl });
  return mailer
    .send({ to: 'lea@example.ch', subject: 'Hello', text: 'From the sea', ...mail })
    .finally(mailer.close);
}

async function mailServer(options) {
  const smtp = await startSmtp(options);
  onTestFinished(smtp.close);
  return smtp;
}

test.each([
  [true, '550 5.1.1 <lea@example.ch>: Recipient address rejected: User unknown in relay table'],
  [true, '550-5.1.1 The email account that you tried to reach does not exist.'],
  [true, '550 5.1.1 <sender.author@example.ch> No such mailbox'],
  [true, '550 5.1.10 RESOLVER.ADR.RecipientNotFound'],
  [true, '550 No such user here'],
  [true, '550 Unrouteable address'],
  [true, '550 User <lea@example.ch> unknown'],
  [true, '501 5.1.3 Bad recipient address syntax'],
  [true, '556 Domain does not accept mail'],
  [false, '550 5.1.0 Sender address rejected'],
  [false, '550 5.1.0 <hello@example.org>: Sender address rejected: User unknown'],
  [false, '550 Sender verify failed'],
  [false, '550-Verification failed\n550-Unrouteable address\n550 Sender verify failed'],
  [false, '550 SMTP AUTH is required for message submission on port 587'],
  [false, '553 5.1.8 Invalid address'],
  [false, '550 5.7.1 Relaying denied'],
  [false, '550 5.1.1 Relay access denied'],
  [false, '550 Daily sending quota exceeded'],
  [false, '550 Administrative prohibition'],
  [false, '450 4.1.1 User unknown, try again later'],
])('the address is to blame (%s) for "%s"', (isToBlame, response) => {
  const error = { command: 'RCPT TO', response, responseCode: parseInt(response) };
  expect(isAddressRefused(error)).toBe(isToBlame);
  expect(isAddressRefused({ ...error, command: 'MAIL FROM' })).toBe(false);
});

test('every mail says that it is automatic, beside any headers of its own', async () => {
  const smtp = await mailServer();
  await send(smtp.url);
  await send(smtp.url, { headers: { 'List-Unsubscribe': '<https://example.org>' } });

  for (const { source } of smtp.received) {
    expect(source).toMatch(/^Auto-Submitted: auto-generated/m);
  }
  expect(smtp.received[1].source).toMatch(/^List-Unsubscribe:/m);
});

describe.skipIf(cannotTestTls)('smtp:// to another host', () => {
  const withPassword = ({ url }) => url.replace('//', '//bottle:secret@');

  test('sends neither password nor mail without TLS, unless the URL turns it off', async () => {
    const smtp = await mailServer({ host: OTHER_HOST });
    await expect(send(withPassword(smtp))).rejects.toMatchObject({ code: 'ETLS' });
    expect(smtp).toMatchObject({ signIns: 0, offers: 0 });

    await send(`${withPassword(smtp)}?requireTLS=false`);
    await send(`${withPassword(smtp)}?ignoreTLS=true`);
    expect(smtp).toMatchObject({ signIns: 2, received: [{ secure: false }, { secure: false }] });
  });

  test('sends over STARTTLS, but only to a certificate that it trusts', async () => {
    const files = makeCertificate(scratchFolder());
    const [key, cert] = [readFileSync(files.key), readFileSync(files.cert, 'utf8')];
    const smtp = await mailServer({ host: OTHER_HOST, tls: { key, cert } });
    await expect(send(withPassword(smtp))).rejects.toThrow('certificate');
    expect(smtp.signIns).toBe(0);

    await send(`${withPassword(smtp)}?tls.ca=${encodeURIComponent(cert)}`);
    expect(smtp.received).toMatchObject([{ secure: true }]);
  });
});
