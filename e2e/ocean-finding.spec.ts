import { expect, test as base } from './support/fixtures';
import { button, expectLeft, foundLetter, LETTER, letterField } from './support/ocean';

const ALIAS = /\w+ #\d{4}/;

/** Someone's bottle is adrift, and a finder is at hand. */
const test = base.extend({
  async adrift({ app }, use) {
    const [author, finder] = [await app.member(), await app.member()];
    await use({ author, finder, bottleId: (await author.throw(LETTER)).id });
  },
});

test('acceptance 4: opening a found bottle gives both an anonymous conversation', async ({
  adrift,
  openApp,
}) => {
  const [a, b] = [await openApp(adrift.author), await openApp(adrift.finder)];
  await expect(button(a, /Your bottle is drifting/)).toBeVisible();

  await button(b, 'Find a bottle').click();
  await expect(foundLetter(b)).toHaveText(LETTER);
  await button(b, 'Open and reply').click();

  await expect(b.getByRole('heading', { name: ALIAS })).toBeVisible();
  await expect(a.getByText('Someone answered your bottle!')).toBeVisible();
  await button(a, /You’re talking with/).click();
  await expect(a.getByRole('heading', { name: ALIAS })).toBeVisible();
});

test('acceptance 5: a conversation disables finding, and the banner leads to it', async ({
  app,
  openApp,
}) => {
  const page = await openApp((await app.pair()).finder);
  await expect(button(page, 'Find a bottle')).toBeDisabled();
  await expect(button(page, 'Throw a bottle')).toBeDisabled();

  await button(page, 'Write a bottle for later').click();
  await letterField(page).fill(LETTER);
  await button(page, 'Throw').click();
  await expect(button(page, /Your bottle is waiting/)).toBeVisible();

  await button(page, /You’re talking with/).click();
  await expect(page.getByRole('heading', { name: ALIAS })).toBeVisible();
});

test('markup in a bottle is shown as typed, and throwing back returns the pickup', async ({
  app,
  openApp,
}) => {
  const text = `<img src=x onerror=alert(1)> '; -- =1+1 {{count}}`;
  await (await app.member()).throw(text);
  const page = await openApp(await app.member());

  await button(page, 'Find a bottle').click();
  await expect(foundLetter(page)).toHaveText(text);
  await button(page, 'Back').click();
  await expectLeft(page, 'Pickups', 2);

  await button(page, /You’re holding a bottle/).click();
  await button(page, 'Throw back').click();
  await expectLeft(page, 'Pickups', 3);
  await expect(button(page, /You’re holding a bottle/)).toBeHidden();
});

test('the hold comes back after a restart, keeps the server’s time and lapses', async ({
  app,
  adrift,
  openApp,
}) => {
  const page = await openApp(adrift.finder, {
    prepare: (page) => page.clock.install({ time: '2041-06-01T12:00:00Z' }),
  });
  await button(page, 'Find a bottle').click();
  await expect(page.getByRole('timer')).toHaveText(/Yours to read for (10|9):\d\d/);

  await app.setClock(new Date(Date.now() + 5 * 60_000));
  await page.reload();
  await expect(foundLetter(page)).toHaveText(LETTER);
  await expect(page.getByRole('timer')).toHaveText(/ [34]:\d\d/);

  await app.setClock(new Date(Date.now() + 11 * 60_000));
  await page.clock.fastForward('06:00');
  await expect(page.getByRole('alert')).toContainText('The tide took it back');
  await button(page, 'Back to the ocean').click();
  await expectLeft(page, 'Pickups', 2);
});

test('a bottle taken back while it is read slips away, at no cost', async ({ adrift, openApp }) => {
  const page = await openApp(adrift.finder);
  await button(page, 'Find a bottle').click();
  await expect(foundLetter(page)).toBeVisible();

  await adrift.author.delete(`/bottles/${adrift.bottleId}`);
  await expect(page.getByRole('alert')).toContainText('This bottle slipped away');
  await button(page, 'Back to the ocean').click();
  await expectLeft(page, 'Pickups', 3);
});

test('a reader whose own bottle is answered is led to that conversation', async ({
  adrift,
  openApp,
}) => {
  const { author, finder } = adrift;
  await finder.throw();
  const page = await openApp(finder);
  await button(page, 'Find a bottle').click();
  await expect(foundLetter(page)).toBeVisible();

  await author.open((await author.find()).id);
  await button(page, 'Go to the conversation').click();
  await expect(page.getByRole('heading', { name: ALIAS })).toBeVisible();
});

test('the sea shows what can be found, and an empty one suggests throwing', async ({
  app,
  openApp,
}) => {
  const page = await openApp(await app.member());
  await button(page, 'Find a bottle').click();
  await expect(page.getByRole('alert')).toContainText('No bottles drifting right now, try later');
  await expect(page.getByRole('alert')).toContainText('Why not throw yours?');
  await expect(page.getByTestId('floating-bottle')).toHaveCount(0);
  await expectLeft(page, 'Pickups', 3);

  await (await app.member()).throw();
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('tab', { name: 'Ocean' }).click();
  await expect(page.getByTestId('floating-bottle')).toHaveCount(2);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('finding says "No connection" offline, and after 15 seconds of silence', async ({
  adrift,
  openApp,
}) => {
  const page = await openApp(adrift.finder, { prepare: (page) => page.clock.install() });
  await expectLeft(page, 'Pickups', 3);

  await page.context().setOffline(true);
  await button(page, 'Find a bottle').click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toBeHidden();

  await page.route(/\/(ocean|bottles\/pickup)$/, () => {});
  await button(page, 'Find a bottle').click();
  await expect(button(page, 'Find a bottle')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toContainText('the server took too long');
});

test('the find limit opens Premium, and says when to try again', async ({
  app,
  adrift,
  openApp,
}) => {
  const { finder } = adrift;
  // At noon the day can't turn in the middle of the test.
  await app.setClock(new Date(new Date().setUTCHours(36, 0, 0, 0)));
  for (let find = 0; find < 30; find++) await finder.throwBack((await finder.find()).id);
  const page = await openApp(finder);

  await button(page, 'Find a bottle').click();
  await expect(page.getByRole('heading', { name: /Premium/ }).first()).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('alert')).toContainText(/enough searching for today\. Try again in/);
});
