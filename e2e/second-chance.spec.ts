import { connect } from '../backend/realtime/testing/socket';
import { enterConversation, say } from './support/chat';
import { expect, reload, test } from './support/fixtures';
import { button, expectLeft, foundText, TEXT, write } from './support/ocean';

test('a bottle goes from a silent finder to a second one', async ({ app, openApp }) => {
  const [author, silent, second] = [await app.member(), await app.member(), await app.member()];
  const page = await openApp(author);
  const banner = button(page, /You’re talking with/);
  const bottle = page.getByRole('article');

  await test.step('the first finder opens it', async () => {
    await write(page, TEXT);
    await button(page, 'Throw').click();
    await button(page, 'Find a bottle').click();
    await expect(page.getByText('No bottles drifting right now, try later')).toBeVisible();

    await silent.open((await silent.find()).id);
    await expect(banner).toBeVisible();
    await expect(page.getByText(/No bottles drifting/)).toBeHidden();
    await button(page, 'Your bottles').click();
    await expect(bottle).toContainText('ends without a reveal, it drifts again');
    await button(page, 'Back').click();
  });

  await test.step('a day of silence sends it back out', async () => {
    await app.setClock(new Date(Date.now() + 25 * 3_600_000));
    await expect(button(page, /closed after a silence/)).toContainText(
      'Your bottle is drifting again',
    );
    await expect(button(page, 'Find a bottle')).toBeEnabled();
    await expectLeft(page, 'Bottles', (await author.me()).quota.bottlesLeft);
    expect(await silent.find()).toBeNull();
  });

  const theirs = await openApp(second);
  await test.step('the second finder writes, and the banner says what waits', async () => {
    await button(theirs, 'Find a bottle').click();
    await expect(foundText(theirs)).toHaveText(TEXT);
    await button(theirs, 'Open and reply').click();
    await say(theirs, 'The one above Lutry.');
    await say(theirs, 'Go at sunset.');
    await expect(banner).toContainText('2 new messages');

    const read = page.waitForResponse('**/read');
    await enterConversation(page);
    await read;
    await button(page, 'Back').click();
    await expect(banner).toContainText('Your turn');
  });
});

test('a bottle goes through a mismatch to a reveal with a second finder', async ({
  app,
  openApp,
}) => {
  const { author, finder: first, conversationId } = await app.pair();
  const page = await openApp(author);
  const bottle = page.getByRole('article');

  await test.step('three messages each, and the first finder leaves', async () => {
    const socket = await connect(first);
    await enterConversation(page);
    for (const [theirs, mine] of [
      ['Hello', 'Hello to you'],
      ['Where do you live?', 'Lausanne'],
      ['I am in Brest. Good luck!', 'You too'],
    ]) {
      await socket.say(conversationId, theirs);
      await say(page, mine);
    }
    await button(page, 'Back').click();
    await expect
      .poll(async () => (await first.ok('GET', `/conversations/${conversationId}`)).messageCount)
      .toBe(6);
    await first.leave(conversationId);
    await expect(button(page, /Your partner left/)).toContainText('Your bottle is drifting again');
    expect(await first.find()).toBeNull();
  });

  await test.step('a second finder opens it, and both reveal', async () => {
    const theirs = await openApp(await app.member({ firstName: 'Noé' }));
    await button(theirs, 'Find a bottle').click();
    await button(theirs, 'Open and reply').click();
    await say(theirs, 'Which lake was it?');

    const { activeConversationId } = await author.me();
    (await connect(author)).reveal(activeConversationId);
    await button(theirs, /They asked – accept/).click();
    await theirs
      .getByRole('dialog')
      .getByRole('button', { name: /^(Accept|Reveal)/ })
      .click();
    await expect(button(page, /You’re talking with Noé/)).toContainText('They accepted the reveal');
    await author.leave(activeConversationId);
  });

  await test.step('the reveal has spent it', async () => {
    await button(page, 'Your bottles').click();
    await expect(bottle).toContainText('Found twice');
    await expect(bottle.getByRole('listitem')).toHaveText([
      /^Thrown/,
      /^Opened/,
      /^Conversation ended/,
      /^Back in the sea/,
      /^Opened/,
      /^Revealed/,
      /^Conversation ended/,
    ]);
    expect(await (await app.member()).find()).toBeNull();
  });
});

test('the banner warns of a closing within a day, and offers to leave after five without an answer', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair();
  const [mine, theirs] = [await connect(author), await connect(finder)];
  const page = await openApp(author);
  const banner = button(page, /You’re talking with/);
  const inDays = (days: number) => app.setClock(new Date(Date.now() + days * 86_400_000));

  await theirs.say(conversationId, 'Hello');
  await expect(banner).toContainText('1 new message');
  await expect(banner).not.toContainText('Closes');
  await inDays(2.5);
  await reload(page);
  await expect(banner).toContainText(/Closes (today|tomorrow) at .* unless you reply/);

  for (const socket of [mine, theirs, mine, theirs, mine])
    await socket.say(conversationId, 'Go on');
  await expect(banner).toContainText('Go to the conversation');
  await inDays(7.6);
  await reload(page);
  await expect(banner).toContainText('No answer for 5 days. You can leave.');
});

test('the banner shows a reveal request, and a goodbye left unread after a restart', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair();
  const page = await openApp(author);
  const partner = await connect(finder);

  partner.send({ type: 'reveal.set', conversationId, requested: true });
  await expect(button(page, /You’re talking with/)).toContainText('They asked to reveal');

  partner.reveal(conversationId, false);
  await expect(page.getByText('They asked to reveal')).toBeHidden();
  partner.reveal(conversationId);
  await expect(button(page, /You’re talking with/)).toContainText('They asked to reveal');

  await page.goto('about:blank');
  await partner.say(conversationId, 'I have to go. Take care!');
  await finder.leave(conversationId);
  await page.goto('/');
  await expect(button(page, /Your partner left/)).toContainText('1 new message');
  await expect(button(page, /Your partner left/)).toContainText('Your bottle is drifting again');
});
