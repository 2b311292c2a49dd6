import { format } from 'date-fns/format';
import { subYears } from 'date-fns/subYears';
import { PATHS } from '../backend/back-office/paths';
import { browser, MODERATOR } from '../backend/back-office/testing/moderator';
import { button, dialogButton, enterConversation, faultyLink, say } from './support/chat';
import { expect, expectAccessible, reload, test } from './support/fixtures';
import { installAuthenticator } from './support/passkeys';
import { askForCode, giveBirthDate, latestCode, signIn } from './support/sign-in';

const storedValues = (page) => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
const tokenOf = (page) => page.evaluate(() => localStorage.getItem('bottle.token'));
const oceanTab = (page) => page.getByRole('tab', { name: 'Ocean' });
const ageGate = (page) => page.getByRole('heading', { name: 'When were you born?' });

async function signOut(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await dialogButton(page, 'Sign out').click();
  await expect(button(page, 'Create account')).toBeVisible();
}

test('acceptance 1: a birth date showing age 17 stops onboarding, and no account is kept', async ({
  app,
  openApp,
}) => {
  const page = await openApp();
  await signIn(app, page, 'lea@example.ch', 'Create account');
  await expect(ageGate(page)).toBeVisible();
  const token = await tokenOf(page);

  await giveBirthDate(page, format(subYears(new Date(), 17), 'yyyy-MM-dd'));

  await expect(page.getByRole('heading', { name: 'Bottle is for adults only' })).toBeVisible();
  await expectAccessible(page);
  expect((await app.client(token).get('/me')).status).toBe(401);
  expect(await storedValues(page)).toBe('[{},{}]');

  // The address is a stranger again: it starts from the beginning.
  await button(page, 'Close').click();
  await signIn(app, page, 'lea@example.ch');
  await button(page, 'Create an account').click();
  await expect(ageGate(page)).toBeVisible();
});

test('an address is one account however it is typed, and a pasted code loses its spaces', async ({
  app,
  openApp,
}) => {
  const first = await openApp();
  await askForCode(first, ' Lea@Example.ch ', 'Create account');
  await expect(first.getByText(/The code is in the terminal/)).toBeVisible();
  await expectAccessible(first);
  const code = await latestCode(app, 'lea@example.ch');
  await first.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)}`);
  await giveBirthDate(first, '1994-07-09');
  await expect(button(first, 'Not now')).toBeVisible();

  const second = await openApp();
  await signIn(app, second, 'lea@example.ch');
  await expect(button(second, 'Not now')).toBeVisible();
  expect((await app.client(await tokenOf(second)).get('/me')).body.onboarding).toBe('verification');
});

test('a wrong code says so, and the right one still works', async ({ app, openApp }) => {
  const page = await openApp();
  await askForCode(page, 'lea@example.ch', 'Create account');
  const code = await latestCode(app, 'lea@example.ch');

  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');

  await page.keyboard.type(code);
  await expect(ageGate(page)).toBeVisible();
});

test('a reload while reading the mail keeps the code screen, and a late first code works', async ({
  app,
  openApp,
}) => {
  const page = await openApp();
  await askForCode(page, 'Léa Muster <lea@example.ch>', 'Create account');
  const first = await latestCode(app, 'lea@example.ch');
  await reload(page);

  await button(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await reload(page);

  await expect(page.getByLabel('Sign-in code')).toBeFocused();
  expect(page.url()).not.toMatch(/lea|token/i);
  await page.keyboard.type(first);
  await expect(ageGate(page)).toBeVisible();
  expect(await storedValues(page)).not.toContain('lea@example.ch');
});

test('someone who goes back from the code screen isn’t sent there again', async ({ openApp }) => {
  const page = await openApp();
  await askForCode(page, 'lea@exmaple.ch');
  await reload(page);
  await expect(page.getByLabel('Sign-in code')).toBeFocused();
  await button(page, 'Back').click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();

  await reload(page);
  await expect(button(page, 'Create account')).toBeVisible();
  expect(await storedValues(page)).not.toContain('lea@');
});

test('a minor whose answer is lost still reads that Bottle is for adults', async ({
  app,
  openApp,
}) => {
  const page = await openApp();
  await page.route('/me/birth-date', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await signIn(app, page, 'lea@example.ch', 'Create account');
  await giveBirthDate(page, format(subYears(new Date(), 17), 'yyyy-MM-dd'));

  await expect(page.getByRole('heading', { name: 'Bottle is for adults only' })).toBeVisible();
});

test('signing out offline ends the session once the link returns', async ({ app, openApp }) => {
  const member = await app.member();
  const page = await openApp(member);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(button(page, 'Sign out')).toBeVisible();

  await page.context().setOffline(true);
  await signOut(page);
  expect((await member.get('/me')).status).toBe(200);

  await page.context().setOffline(false);
  await expect.poll(async () => (await member.get('/me')).status).toBe(401);
  await expect.poll(() => storedValues(page)).not.toContain(member.token);
});

test('a reinstated member is back in when the app comes to the front', async ({ app, openApp }) => {
  const { author, finder, conversationId } = await app.pair();
  await finder.ok('POST', '/reports', { conversationId, reason: 'minor', text: '', block: false });
  const page = await openApp(author);
  await expect(page.getByRole('heading', { name: /suspended/ })).toBeVisible();
  await reload(page);
  await expect(page.getByText(/a moderator needs to check your age/)).toBeVisible();
  await expect(page.getByText('contact@bottle.example')).toBeVisible();

  const { visit } = browser(app.url);
  await visit(PATHS.signIn);
  await visit(PATHS.signIn, { email: MODERATOR });
  await visit(PATHS.code, { code: await latestCode(app, MODERATOR) });
  const [path] = (await visit(PATHS.queue)).html.match(/\/moderation\/cases\/[\w-]+/);
  await visit(path, { action: 'dismiss', seen: 'open', note: 'An adult.' });
  expect((await author.get('/me')).status).toBe(200);

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(oceanTab(page)).toBeVisible();
  await reload(page);
  await expect(oceanTab(page)).toBeVisible();
});

test('the browser’s Back button returns to the address, as typed', async ({ openApp }) => {
  const page = await openApp();
  await askForCode(page, 'lea@exmaple.ch');
  await page.goBack();

  await expect(page.getByLabel('E-mail address')).toHaveValue('lea@exmaple.ch');
  await expectAccessible(page);
});

for (const timezoneId of ['Europe/Zurich', 'America/Los_Angeles']) {
  test(`1 March 2000, picked at 00:30 in Zurich on a phone set to ${timezoneId}, is stored as such`, async ({
    app,
    openApp,
  }) => {
    const now = '2027-03-01T00:30:00+01:00';
    await app.setClock(now);
    const page = await openApp(null, {
      timezoneId,
      prepare: (page) => page.clock.setSystemTime(now),
    });
    await signIn(app, page, 'lea@example.ch', 'Create account');
    await giveBirthDate(page, '2000-03-01');
    await expect(button(page, 'Not now')).toBeVisible();

    const { bytes } = await app.client(await tokenOf(page)).get('/me/export');
    expect(bytes.toString()).toContain('"2000-03-01"');
  });
}

test('the age gate resumes after a restart, refuses 31 April, and asks before it saves', async ({
  app,
  openApp,
}) => {
  const page = await openApp();
  await signIn(app, page, 'lea@example.ch', 'Create account');
  await expect(ageGate(page)).toBeVisible();
  await reload(page);

  await page.getByLabel('Day').fill('31');
  await page.getByLabel('Month').fill('4');
  await page.getByLabel('Year').fill('2015');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('That can’t be a date of birth');
  await expectAccessible(page);

  await page.getByLabel('Day').fill('30');
  await button(page, 'Continue').click();
  await expect(page.getByRole('dialog')).toContainText('Born on April 30, 2015?');
  await expectAccessible(page);
  await button(page, 'Change it').click();
  await expect(page.getByLabel('Year')).toHaveValue('2015');
  expect((await app.client(await tokenOf(page)).get('/me')).body.onboarding).toBe('birth_date');
});

test('someone who stops at the face check can delete their account', async ({ app, openApp }) => {
  const page = await openApp();
  await signIn(app, page, 'lea@example.ch', 'Create account');
  await giveBirthDate(page, '1996-05-04');
  await button(page, 'Not now').click();
  const joining = app.client(await tokenOf(page));

  await button(page, 'Stop signing up').click();
  await expectAccessible(page);
  await dialogButton(page, 'Delete account').click();
  await dialogButton(page, 'Delete for good').click();

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(button(page, 'Create account')).toBeVisible();
  expect((await joining.get('/me')).status).toBe(401);
});

test('a passkey added in Settings signs in', async ({ app, openApp }) => {
  const member = await app.member();
  const page = await openApp(member, { prepare: installAuthenticator });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Your account/).click();

  await button(page, /^Add a passkey/).click();
  await expect(page.getByText('Passkey saved.')).toBeVisible();
  await button(page, /^Add a passkey/).click();
  await expect(page.getByText('This device already has your passkey.')).toBeVisible();
  await button(page, 'Back').click();
  await signOut(page);

  await button(page, 'Sign in').click();
  await button(page, 'Sign in with a passkey').click();
  await expect(oceanTab(page)).toBeVisible();
});

test('a passkey is offered once after a code, and then signs in by itself', async ({
  app,
  openApp,
}) => {
  const member = await app.member();
  const page = await openApp();
  await installAuthenticator(page);

  await signIn(app, page, member.email);
  await button(page, 'Create a passkey').click();
  await expect(page.getByText('Passkey saved.')).toBeVisible();
  await signOut(page);

  await button(page, 'Sign in').click();
  await button(page, 'Sign in with a passkey').click();
  await expect(oceanTab(page)).toBeVisible();
  expect(await app.mail(member.email)).toHaveLength(1);

  await signOut(page);
  await signIn(app, page, member.email);
  await expect(oceanTab(page)).toBeVisible();
});

test('the next member on a phone gets none of the last one’s draft, outbox, chat or pushes', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair({ premium: true });
  const link = faultyLink();
  const page = await openApp(author, { prepare: link.prepare, permissions: ['notifications'] });
  await link.ready();

  await button(page, 'Write a bottle for later').click();
  await page.getByLabel('Your message').fill('A private draft, not thrown yet');
  await expect.poll(() => storedValues(page)).toContain('private draft');
  await reload(page);

  await enterConversation(page);
  await link.cut();
  await say(page, 'A private message, not sent yet');
  await expect.poll(() => storedValues(page)).toContain('private message');
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  const registered = page.waitForResponse((answer) => answer.url().includes('/device'));
  await page.getByRole('switch', { name: /Push notifications/ }).click();
  await registered;

  await signOut(page);
  expect(await storedValues(page)).not.toMatch(/bottle\.(member|token)/);
  await expect.poll(async () => (await author.get('/me')).status).toBe(401);

  link.restore();
  await signIn(app, page, (await app.member()).email);
  await button(page, 'Not now').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('switch', { name: /Push notifications/ })).not.toBeChecked();
  await oceanTab(page).click();
  await expect(page.getByText(/You’re talking with/)).toHaveCount(0);
  await button(page, 'Throw a bottle').click();
  await expect(page.getByLabel('Your message')).toHaveValue('');
  expect(link.sent('message.send')).toEqual([]);
  expect((await finder.get(`/conversations/${conversationId}`)).body.messageCount).toBe(0);
});

test('outside Switzerland and France, a production app shows the waiting list', async ({
  openApp,
}) => {
  const page = await openApp(null, {
    locale: 'en-US',
    timezoneId: 'America/New_York',
    prepare: (page) =>
      page.route('/config', (route) =>
        route.fulfill({ json: { mode: 'production', contactEmail: 'hello@example.ch' } }),
      ),
  });
  await button(page, 'Create account').click();

  await expect(page.getByText('To join the waiting list, write to hello@example.ch')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toHaveCount(0);
});

test('a member signs in from London, where a stranger meets the waiting list', async ({
  app,
  openApp,
}) => {
  const inLondon = () =>
    openApp(null, {
      timezoneId: 'Europe/London',
      prepare: (page) =>
        page.route('/config', (route) => route.fulfill({ json: { mode: 'production' } })),
    });
  const member = await inLondon();
  await signIn(app, member, (await app.member()).email);
  await button(member, 'Not now').click();
  await expect(oceanTab(member)).toBeVisible();

  const stranger = await inLondon();
  await signIn(app, stranger, 'tom@example.uk');
  await button(stranger, 'Create an account').click();
  await expect(stranger.getByText('Not on your shore yet')).toBeVisible();
});

test('after as many codes as may be sent, the same address leads back to the code screen', async ({
  app,
  openApp,
}) => {
  const page = await openApp();
  await askForCode(page, 'lea@example.ch', 'Create account');
  await expect(async () => {
    await button(page, 'Send a new code').click();
    await expect(page.getByRole('alert')).toHaveText(/Too many tries/, { timeout: 200 });
  }).toPass({ intervals: [0] });
  await button(page, 'Back').click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await reload(page);

  await signIn(app, page, 'lea@example.ch', 'Create account');
  await expect(ageGate(page)).toBeVisible();
});

test('the app follows the browser’s language', async ({ openApp }) => {
  const page = await openApp(null, {
    locale: 'fr-CH',
  });
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');

  await button(page, 'Créer un compte').click();
  await expect(page.getByLabel('Adresse e-mail')).toBeFocused();
});

test('two windows of one browser can be two sample members, and stay so after a reload', async ({
  openApp,
}) => {
  const first = await openApp();
  const second = await first.context().newPage();
  const tokens = [];

  for (const page of [first, second]) {
    await page.goto('/');
    await button(page, 'Try as a sample member').click();
    await button(page, 'New sample member').click();
    await expect(oceanTab(page)).toBeVisible();
  }
  for (const page of [first, second]) {
    const asked = page.waitForRequest('/me');
    await reload(page);
    tokens.push((await asked).headers().authorization);
    await expect(oceanTab(page)).toBeVisible();
  }
  expect(new Set(tokens).size).toBe(2);
});
