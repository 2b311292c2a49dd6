import { addMinutes } from 'date-fns/addMinutes';
import { button, dialogButton } from './support/chat';
import { expect, expectAccessible, reload, test } from './support/fixtures';
import { installAuthenticator } from './support/passkeys';
import { askForCode, latestCode, signIn } from './support/sign-in';

const NEW_ADDRESS = 'lea@new.example';
const tab = (page, name) => page.getByRole('tab', { name });

async function openAccount(page) {
  await tab(page, 'Settings').click();
  await button(page, /^Your account/).click();
}

async function askToChange(page) {
  await button(page, 'Change address').click();
  await page.getByLabel('New e-mail address').fill(NEW_ADDRESS);
  await button(page, 'Send me a code').click();
}

async function confirmChange(app, page) {
  await page.getByLabel('Confirmation code').fill(await latestCode(app, NEW_ADDRESS));
  await expect(page.getByText('Your address has changed.')).toBeVisible();
  await expect(page.getByText(NEW_ADDRESS, { exact: true })).toBeVisible();
}

test('a member goes from a shared link to a new address, and signs a second device out', async ({
  app,
  openApp,
}) => {
  const member = await app.member();
  const lostPhone = await openApp(member, { permissions: ['clipboard-read', 'clipboard-write'] });
  await tab(lostPhone, 'Settings').click();
  await button(lostPhone, 'Invite a friend').click();
  await expect(lostPhone.getByText(/^Link copied/)).toBeVisible();
  const link = await lostPhone.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${app.url}/`);

  const page = await openApp(null, { path: link });
  await signIn(app, page, member.email);
  await button(page, 'Not now').click();
  await openAccount(page);
  await expect(page.getByText(member.email)).toBeVisible();
  await expectAccessible(page);

  await test.step('change the address, after signing in again', async () => {
    await app.setClock(addMinutes(new Date(), 11));
    await askToChange(page);
    await expect(page.getByRole('heading', { name: 'First, sign in again' })).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Send me a code').click();
    await expect.poll(() => app.mail(member.email)).toHaveLength(2);
    await page.getByLabel('Sign-in code').fill(await latestCode(app, member.email));
    await confirmChange(app, page);
    await expect.poll(() => app.mail(member.email)).toHaveLength(3);
  });

  await test.step('sign out everywhere else', async () => {
    await button(page, 'Sign out everywhere else').click();
    await dialogButton(page, 'Sign them out').click();
    await expect(button(lostPhone, 'Create account')).toBeVisible();
    await reload(page);
    await expect(button(page, /^Your account/)).toBeVisible();
  });

  await test.step('only the new address has the account', async () => {
    await askForCode(lostPhone, member.email);
    await lostPhone.getByLabel('Sign-in code').fill(await latestCode(app, member.email));
    await expect(lostPhone.getByRole('heading', { name: 'No account here' })).toBeVisible();
    await expectAccessible(lostPhone);

    await button(lostPhone, 'Try another address').click();
    await lostPhone.getByLabel('E-mail address').fill(NEW_ADDRESS);
    await button(lostPhone, 'Send me a code').click();
    await lostPhone.getByLabel('Sign-in code').waitFor();
    await lostPhone.getByLabel('Sign-in code').fill(await latestCode(app, NEW_ADDRESS));
    await button(lostPhone, 'Not now').click();
    await expect(tab(lostPhone, 'Ocean')).toBeVisible();
  });
});

test('a passkey stands in for a lost mailbox, and no longer signs in once removed', async ({
  app,
  openApp,
}) => {
  const page = await openApp(await app.member(), { prepare: installAuthenticator });
  await openAccount(page);
  await button(page, /^Add a passkey/).click();
  await expect(page.getByText(/Not used yet/)).toBeVisible();

  await app.setClock(addMinutes(new Date(), 11));
  await askToChange(page);
  await button(page, 'Sign in with a passkey').click();
  await confirmChange(app, page);
  await expect(page.getByText(/Last used/)).toBeVisible();

  await button(page, 'Remove passkey 1').click();
  await dialogButton(page, 'Remove').click();
  await expect(page.getByText('No passkey yet')).toBeVisible();
  await page.goBack();
  await button(page, 'Sign out').click();
  await dialogButton(page, 'Sign out').click();
  await button(page, 'Sign in').click();
  await button(page, 'Sign in with a passkey').click();
  await expect(page.getByRole('alert')).toHaveText(/We don’t know that passkey/);
});
