import { BOTTLE_TEXT } from '../backend/testing/client';
import { HEIC_FILE } from '../backend/verification/testing/pictures';
import { drawFace } from '../backend/verification/testing/stand-in-models';
import { followPrompts, installCamera } from './support/camera';
import { expect, expectAccessible, reload, test } from './support/fixtures';
import { installAuthenticator } from './support/passkeys';

const EMAIL = 'lea@example.ch';

test('a newcomer goes from Welcome to a thrown bottle, and returns with a passkey', async ({
  app,
  openApp,
}) => {
  test.slow();
  const origins = new Set<string>();
  const page = await openApp(null, {
    async prepare(window) {
      window.on('request', (request) => origins.add(new URL(request.url()).origin));
      await installCamera(window);
      await installAuthenticator(window);
    },
  });
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const fill = (name: string, text: string) =>
    page.getByRole('textbox', { name, exact: true }).fill(text);
  const see = (text: string | RegExp) =>
    expect(page.getByText(text)).toBeVisible({ timeout: 60_000 });

  async function choosePhoto(buffer: Buffer) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      press('Choose a photo'),
    ]);
    await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  }

  await test.step('sign in by code, keep a passkey and pass the age gate', async () => {
    await press('Create account');
    await fill('E-mail address', EMAIL);
    await press('Send me a code');
    await expect.poll(() => app.mail(EMAIL)).toHaveLength(1);
    const [{ text }] = await app.mail(EMAIL);
    await fill('Sign-in code', /\d{6}/.exec(text)[0]);

    await fill('Day', '4');
    await fill('Month', '5');
    await fill('Year', '1996');
    await press('Continue');
    await press('Yes, that’s right');
    await press('Create a passkey');
  });

  await test.step('fail the face check by keeping still', async () => {
    await page.getByRole('checkbox', { name: /I agree/ }).click();
    await expectAccessible(page);
    await press('Continue');
    await press('Open the camera');
    await followPrompts(page, () => drawFace('b'));
    await see(/2 tries left/);
  });

  await test.step('find the camera in use, free it, and pass', async () => {
    await page.context().grantPermissions(['camera']);
    await page.evaluate(() => (window.cameraInUse = true));
    await press('Try again');
    await see(/Close any other app/);
    await page.evaluate(() => (window.cameraInUse = false));
    await press('Try again');
    await followPrompts(page, (step) => drawFace('a', step));
    await see('You’re verified');
  });

  await test.step('build the profile, across reloads and with no bio', async () => {
    await press('Continue');
    await fill('First name', 'Léa');
    await press('Continue');
    await see('Where can they find you?');
    await reload(page);
    await fill('Link 1', 'instagram.com/lea');
    await expectAccessible(page);
    await press('Continue');
    await see('A few words about you');
    await press('Continue');
    await see('Add your photo');
    await reload(page);

    await choosePhoto(HEIC_FILE);
    await see(/HEIC/);
    await choosePhoto(await drawFace('c'));
    await see(/doesn’t match your verified face/);
    await choosePhoto(await drawFace('a'));
  });

  await test.step('throw a bottle that someone else finds', async () => {
    await press('Throw a bottle');
    await fill('Your message', BOTTLE_TEXT);
    await press('Throw');
    await see('Your bottle is on its way');
    expect(await (await app.member()).find()).toMatchObject({ text: BOTTLE_TEXT });
  });

  await test.step('sign out, and back in with the passkey', async () => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await press('Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await press('Sign in');
    await press('Sign in with a passkey');

    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /Edit profile/ }).click();
    await expect(page.getByLabel('Link 1')).toHaveValue('https://instagram.com/lea');
    await expectAccessible(page);
    expect(await app.mail(EMAIL)).toHaveLength(1);
  });

  // A data URL's origin reads "null".
  expect([...origins].filter((origin) => origin !== 'null')).toEqual([app.url]);
});
