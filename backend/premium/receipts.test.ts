import { localReceipt, PREMIUM_MONTHLY } from '@bottle/protocol/products';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../scripts/postgres';
import { transact } from '../context/transaction';
import { createLocalMember } from '../local/members';
import { startSmtp } from '../mail/testing/smtp';
import { startProduction } from '../server/production';
import { httpClient } from '../testing/client';

test('production refuses a local receipt', async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const folder = await mkdtemp(join(tmpdir(), 'bottle-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const port = await freePort();
  const server = await startProduction({
    PORT: String(port),
    DATA_DIR: folder,
    SMTP_URL: smtp.url,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SECRET_KEY: randomUUID(),
    MODERATOR_EMAILS: 'moderator@bottle.example',
    CONTACT_EMAIL: 'contact@bottle.example',
    LOG_LEVEL: 'silent',
  });
  onTestFinished(server.close);
  const { token } = await transact(server.context, (tx) => createLocalMember(tx, {}));
  const member = httpClient(server.url, token);

  const receipt = localReceipt(PREMIUM_MONTHLY, randomUUID());
  const { body } = await member.post('/me/subscription', { receipt });
  expect(body.error).toMatchObject({ code: 'invalid', cause: 'no_store' });
  expect((await member.ok('GET', '/me')).isPremium).toBe(false);
});
