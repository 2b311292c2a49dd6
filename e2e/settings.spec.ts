import { json } from 'node:stream/consumers';
import manifest from '../frontend/package.json' with { type: 'json' };
import { expect, expectAccessible, reload, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const preferencesOf = (member) => () => member.ok('GET', '/me/preferences');

async function inSettings(opening) {
  const page = await opening;
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('switch', { name: /^E-mail/ })).toBeChecked();
  return page;
}

async function exported(page) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Export my data').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('bottle-data.json');
  return json(await download.createReadStream());
}

async function deleteAccount(page) {
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(button(page, 'Create account')).toBeVisible();
}

test('a member exports their data, thinks twice, and deletes their account', async ({
  app,
  openApp,
}) => {
  const member = await app.member({ firstName: 'Léa' });
  await member.throw();
  const page = await inSettings(openApp(member));

  expect(await exported(page)).toMatchObject({
    account: { email: member.email },
    profile: { firstName: 'Léa' },
    bottles: [{ state: 'drifting' }],
  });

  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('Your messages go after 30 days');
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  expect((await member.get('/me')).status).toBe(200);

  await deleteAccount(page);
  expect((await member.get('/me')).status).toBe(401);
});

test('the language outlasts a restart, and mail follows it', async ({ app, openApp }) => {
  const member = await app.member();
  const page = await inSettings(openApp(member));

  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(heading(page, 'Réglages')).toBeVisible();
  await expect.poll(preferencesOf(member)).toMatchObject({ language: 'fr' });

  await reload(page);
  await expect(page.getByRole('tab', { name: 'Océan' })).toBeVisible();
});

test('a refused permission leaves the toggle off, and a granted one registers the device', async ({
  app,
  openApp,
}) => {
  const member = await app.member();
  const page = await inSettings(openApp(member, { permissions: [] }));
  const toggle = page.getByRole('switch', { name: /^Push notifications/ });

  await toggle.click();
  await expect(page.getByText(/Notifications are blocked/)).toBeVisible();
  await expect(toggle).not.toBeChecked();
  expect((await preferencesOf(member)()).push).toBe(false);

  await page.context().grantPermissions(['notifications']);
  await toggle.click();
  await expect(toggle).toBeChecked();
  expect((await preferencesOf(member)()).push).toBe(true);

  await button(page, 'Send a test notification').click();
  await expect(page.getByText('This is a test notification.')).toBeVisible();
});

test('the page that a mail links to turns it off, and Settings turns it on again', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair();
  await finder.leave(conversationId);
  await app.setClock(new Date((await finder.me()).quota.bottlesRefillAt));
  await expect.poll(() => app.mail(author.email)).not.toEqual([]);
  const [{ text }] = await app.mail(author.email);
  const page = await openApp(author);

  await page.goto(text.trim().split('\n').at(-1));
  await expect(heading(page, 'These e-mails are on')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Turn them off').click();
  await expect(heading(page, 'These e-mails are off')).toBeVisible();

  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: /^E-mail/, checked: false, disabled: false }).click();
  await expect.poll(preferencesOf(author)).toMatchObject({ mail: true });
});

test('Settings, the trust score and the pages read well to axe', async ({ app, openApp }) => {
  const member = await app.member();
  const text = 'I know where you live and I will kill you.';
  await member.post('/bottles', { text, clientId: crypto.randomUUID() });
  const page = await inSettings(openApp(member));
  await expectAccessible(page);

  await button(page, /^Trust score/).click();
  await expect(page.getByText('65 / 100')).toBeVisible();
  await expect(heading(page, 'Recent changes').locator('..')).toContainText(
    /A rejected text.*Bottle: “I know where/,
  );
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, 'Privacy').click();
  await expect(page.getByText(/any suspension for 90 days/)).toBeVisible();
  await expect(page.getByRole('link', { name: 'contact@bottle.example' })).toBeVisible();
  await expectAccessible(page);
});

test('a handle is refused as a link, and one stored as a link blocks no save', async ({
  app,
  openApp,
}) => {
  const member = await app.member();
  const save = (link) => member.put('/me/profile', { firstName: 'Léa', socialLinks: [link] });
  expect(await save('lea.martin')).toMatchObject({ status: 400, code: 'invalid' });
  expect((await save('https://lea.martin')).status).toBe(204);

  const page = await inSettings(openApp(member));
  await button(page, /^Edit profile/).click();
  await page.getByRole('textbox', { name: 'Bio' }).fill('Lakes and night trains.');
  await button(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  expect((await member.ok('GET', '/me/profile')).bio).toBe('Lakes and night trains.');
});

test('a deletion whose answer is lost is still reported as done', async ({ app, openApp }) => {
  const page = await inSettings(openApp(await app.member()));
  await page.route('**/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.fulfill({ status: 502, body: 'Bad Gateway' });
  });
  await deleteAccount(page);
});

test('a suspended member reads why and where to appeal, and can export and delete', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair();
  const page = await inSettings(openApp(author));
  await finder.ok('POST', '/reports', { conversationId, reason: 'minor', text: '', block: false });

  await expect(heading(page, 'Your account is suspended')).toBeVisible();
  await expect(page.getByText(/needs to check your age\. This was automatic\./)).toBeVisible();
  await expect(page.getByRole('link', { name: 'contact@bottle.example' })).toBeVisible();
  await expectAccessible(page);

  expect(await exported(page)).toMatchObject({ account: { status: 'suspended' } });
  await deleteAccount(page);
});

test('a bio that speaks of ending one’s life shows where to get help', async ({ app, openApp }) => {
  const page = await inSettings(openApp(await app.member()));
  await button(page, /^Edit profile/).click();
  await page.getByLabel('Bio').fill('je veux mourir, je vais me tuer ce soir');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(/143.*3114/);
});

test('the licences name every library of the app, and the content check’s data', async ({
  app,
  openApp,
}) => {
  const { libraries } = await app.client().ok('GET', '/licences.json');
  const direct = Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@bottle/'));
  const names = libraries.map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining([...direct, 'immer', 'scheduler']));
  expect(libraries.filter(({ licence }) => !licence)).toEqual([]);

  const page = await inSettings(openApp(await app.member()));
  await button(page, 'Licences').click();
  await expect(button(page, /^HateCheck CC BY/)).toBeVisible();
  await button(page, /^@expo\/vector-icons/).click();
  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
});
