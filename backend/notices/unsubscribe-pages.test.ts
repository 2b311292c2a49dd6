import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { httpClient, introduce, newMember } from '../testing/client';
import { onBothDatabases } from '../testing/harness';
import { spawnServer } from '../testing/process';

const linkIn = ({ text }) => text.trim().split('\n').at(-1);
const wantsMail = async (member) => (await member.ok('GET', '/me/preferences')).mail;

onBothDatabases('the link that turns mail off', (app) => {
  async function mailed() {
    const { author, id, b } = await chatting(app);
    await b.say(id, 'Hello');
    await app.wait(3 * MINUTE_MS);
    const [mail] = app.server.mailbox.read(author.email);
    return { author, mail, link: new URL(linkIn(mail)).pathname };
  }
  const press = ({ bytes }) => app.client().post(/action="([^"]+)"/.exec(String(bytes))[1]);

  test('a scanner that fetches every link changes nothing', async () => {
    const { author, mail } = await mailed();
    for (const link of mail.text.match(/http\S+/g)) {
      for (const method of ['HEAD', 'GET']) await fetch(link, { method });
    }
    expect(await wantsMail(author)).toBe(true);
  });

  test('its page has a button that turns mail off, and then one that turns it back on', async () => {
    const { author, link } = await mailed();
    const off = await press(await app.client().get(link));
    expect(String(off.bytes)).toContain('These e-mails are off');
    await app.wait(DAY_MS);
    expect(app.subjectsTo(author)).toHaveLength(1);

    expect(String((await press(off)).bytes)).toContain('These e-mails are on');
    expect(await wantsMail(author)).toBe(true);
  });

  test.each([
    ['URL-encoded', new URLSearchParams()],
    ['multipart', new FormData()],
  ])('a mail reader unsubscribes in one click, with a %s form', async (_kind, body) => {
    const {
      author,
      mail: { headers },
    } = await mailed();
    body.set(...headers['List-Unsubscribe-Post'].split('='));

    const answer = await fetch(headers['List-Unsubscribe'].slice(1, -1), { method: 'POST', body });
    expect([answer.status, await wantsMail(author)]).toEqual([200, false]);
  });

  test('a damaged link changes nothing', async () => {
    const [{ author, link }, other] = [await mailed(), await app.member()];
    for (const damaged of [link.slice(0, -3), link.replace(author.id, other.id), `${link}.x`]) {
      const page = await app.client().post(damaged);
      expect([page.status, String(page.bytes)]).toEqual([404, expect.stringContaining('link')]);
    }
    expect([await wantsMail(author), await wantsMail(other)]).toEqual([true, true]);
  });
});

// The test runner takes its JSX settings from tsconfig.json, which the `bottle` command doesn't read.
test('the link in a mail opens its page under the bottle command', async () => {
  const { url, stop } = await spawnServer();
  onTestFinished(() => stop());
  const { author, finder, conversationId } = await introduce(
    await newMember(url),
    await newMember(url),
  );
  await finder.leave(conversationId);
  await httpClient(url).ok('POST', '/local/clock', { now: new Date(Date.now() + 3 * MINUTE_MS) });
  const { mail } = await httpClient(url).ok('GET', `/local/mail?to=${author.email}`);

  const page = await fetch(linkIn(mail[0]));
  expect([page.status, await page.text()]).toEqual([200, expect.stringContaining('Turn them off')]);
});
