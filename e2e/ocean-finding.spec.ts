import { dialogButton } from './support/chat';
import { expect, reload, test as base } from './support/fixtures';
import { button, expectLeft, foundText, lookAgain, TEXT, textField } from './support/ocean';

const ALIAS = /\w+ #\d{4}/;

/** Someone's bottle is adrift, and a finder is at hand. */
const test = base.extend({
  async adrift({ app }, use) {
    const [author, finder] = [await app.member(), await app.member()];
    await use({ author, finder, bottleId: (await author.throw(TEXT)).id });
  },
});

test('acceptance 4: opening a found bottle gives both an anonymous conversation', async ({
  adrift,
  openApp,
}) => {
  const [a, b] = [await openApp(adrift.author), await openApp(adrift.finder)];
  await expect(button(a, /Your bottle is drifting/)).toBeVisible();

  await button(b, 'Find a bottle').click();
  await expect(foundText(b)).toHaveText(TEXT);
  await button(b, 'Open and reply').click();

  await expect(b.getByRole('heading', { name: ALIAS })).toBeVisible();
  await expect(a.getByText('Someone opened your bottle!')).toBeVisible();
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
  await textField(page).fill(TEXT);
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
  await expect(foundText(page)).toHaveText(text);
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
  await reload(page);
  await expect(foundText(page)).toHaveText(TEXT);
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
  await expect(foundText(page)).toBeVisible();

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
  await expect(foundText(page)).toBeVisible();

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
  await lookAgain(page);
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

test('the find limit is announced, empties the counter and opens Premium', async ({
  app,
  openApp,
}) => {
  // At noon the day can't turn in the middle of the test.
  await app.setClock(new Date(new Date().setUTCHours(36, 0, 0, 0)));
  for (let authors = 0; authors < 4; authors++) {
    const author = await app.member({ premium: true });
    for (let bottles = 0; bottles < 8; bottles++) await author.throw();
  }
  const finder = await app.member();
  for (let find = 0; find < 29; find++) await finder.throwBack((await finder.find()).id);
  const page = await openApp(finder);
  await expect(page.getByText('You can read 1 more bottle today')).toBeVisible();
  await expectLeft(page, 'Pickups', 1);

  await button(page, 'Find a bottle').click();
  await expect(page.getByText('This is your last bottle today')).toBeVisible();
  await button(page, 'Throw back').click();
  await expectLeft(page, 'Pickups', 0);
  await expect(page.getByRole('alert')).toContainText(
    /enough searching for today\.\s*Try again in/,
  );

  await button(page, 'Find a bottle').click();
  await expect(page.getByRole('heading', { name: /Premium/ }).first()).toBeVisible();
});

test('a hold that ends on the Ocean tab says what became of the pickup', async ({
  app,
  adrift,
  openApp,
}) => {
  const page = await openApp(adrift.finder);
  async function holdOnTheOcean() {
    await button(page, 'Find a bottle').click();
    await button(page, 'Back').click();
    await expect(button(page, /You’re holding a bottle/)).toBeVisible();
  }

  await holdOnTheOcean();
  await app.setClock(new Date(Date.now() + 11 * 60_000));
  await lookAgain(page);
  await expect(page.getByRole('alert')).toContainText('It counted as a pickup');

  await holdOnTheOcean();
  await adrift.author.delete(`/bottles/${adrift.bottleId}`);
  await expect(page.getByRole('alert')).toContainText('your pickup is back');
  await expectLeft(page, 'Pickups', (await adrift.finder.me()).quota.pickupsLeft);
});

test('a throw back whose answer is lost, tapped again, is back in the sea and can be reported', async ({
  adrift,
  openApp,
}) => {
  const page = await openApp(adrift.finder);
  await button(page, 'Find a bottle').click();
  await expect(foundText(page)).toBeVisible();

  await page.route('**/me', (route) => route.abort());
  await page.route('**/return', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Throw back').click();
  await expect(page.getByRole('alert')).toHaveText('No connection');
  await button(page, 'Throw back').click();
  await page.unroute('**/me');
  await expect(page.getByText('Back in the sea')).toBeVisible();

  await button(page, 'Report this bottle').click();
  await page.getByRole('radio', { name: /scam/i }).click();
  const report = page.waitForResponse('**/reports');
  await dialogButton(page, 'Send report').click();
  expect((await report).status()).toBe(200);
  expect(await adrift.finder.find()).toBeNull();
});

test('with nothing new, a bottle is marked as seen before and the watch is offered', async ({
  app,
  adrift,
  openApp,
}) => {
  const { finder } = adrift;
  const page = await openApp(finder);
  await button(page, 'Find a bottle').click();
  await button(page, 'Throw back').click();
  await expect(page.getByText('Nothing new in the sea')).toBeVisible();
  await button(page, 'Find a bottle').click();
  await expect(page.getByRole('heading', { name: 'Seen before' })).toBeVisible();
  await button(page, 'Throw back').click();

  await button(page, 'Tell me when a bottle drifts by').click();
  await expect(page.getByText('We’ll e-mail you when a bottle drifts by.')).toBeVisible();
  await (await app.member()).throw();
  await reload(page);
  await expect(page.getByText('A bottle is drifting by')).toBeVisible();
  await button(page, 'Stop telling me').click();
  await expect(page.getByText('A bottle is drifting by')).toBeHidden();
  expect((await finder.me()).watching).toBe(false);
});

test('a double tap turns the watch on, and not off again', async ({ app, openApp }) => {
  const member = await app.member();
  const page = await openApp(member);
  await button(page, 'Find a bottle').click();
  await expect(page.getByText('No bottles drifting right now, try later')).toBeVisible();
  await button(page, 'Tell me when a bottle drifts by').dblclick({ delay: 100 });
  await expect(button(page, 'Stop telling me')).toHaveAttribute('aria-busy', 'false');
  expect((await member.me()).watching).toBe(true);
});

test('a returning member’s start asks for each answer once', async ({ adrift, openApp }) => {
  const page = await openApp(adrift.author);
  await expect(page.getByText('Nothing new in the sea')).toBeVisible();
  await expect(page.getByText(/Not found yet/)).toBeVisible();
  await page.goto('about:blank');
  await adrift.finder.find();

  const asked: string[] = [];
  let heardReady = false;
  page.on('websocket', (socket) => socket.once('framereceived', () => (heardReady = true)));
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  // Otherwise a slow machine would outlast the app's wait for the socket.
  await page.addInitScript(() => {
    const wait = window.setTimeout;
    window.setTimeout = (run, ms, ...rest) => wait(run, ms === 1000 ? 1e6 : ms, ...rest);
  });
  await page.goto('/');
  await expect(page.getByText(/Found once/)).toBeVisible();
  expect(heardReady).toBe(true);
  const kept = ['/bottles/mine', '/me', '/ocean'];
  expect(asked.filter((path) => kept.includes(path)).sort()).toEqual(kept);
});
