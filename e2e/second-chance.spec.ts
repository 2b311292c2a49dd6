import { connect } from '../backend/realtime/testing/socket';
import { enterConversation, say } from './support/chat';
import { expect, test } from './support/fixtures';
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
    await expect(bottle).toContainText('before you’ve each sent 3 messages, it drifts again');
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

  await test.step('three messages each spend it', async () => {
    await enterConversation(page);
    for (const line of ['Noted.', 'Which path?', 'I will bring tea.']) await say(page, line);
    await say(theirs, 'Through the vines.');
    await button(page, 'Back').click();
    await button(page, 'Your bottles').click();
    await expect(bottle).toContainText('it won’t drift again');
    await expect(bottle).toContainText('Found twice');
    await expect(bottle.getByRole('listitem')).toHaveText([
      /^Thrown/,
      /^Opened/,
      /^Closed after a silence/,
      /^Opened/,
    ]);
  });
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

  await page.goto('about:blank');
  await partner.say(conversationId, 'I have to go. Take care!');
  await finder.leave(conversationId);
  await page.goto('/');
  await expect(button(page, /Your partner left/)).toContainText('1 new message');
  await expect(button(page, /Your partner left/)).toContainText('Your bottle is drifting again');
});
