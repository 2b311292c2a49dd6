import {
  askToReveal,
  bubbles,
  button,
  enterConversation,
  exactly,
  faultyLink,
  say,
} from './support/chat';
import { expect, reload, test as base } from './support/fixtures';

/** Two browsers in one conversation. The test controls the second one's link. */
const test = base.extend<{ chat: Awaited<ReturnType<typeof openChat>> }>({
  chat: async ({ app, openApp }, use) => use(await openChat(app, openApp)),
});

async function openChat(app, openApp) {
  const { author, finder } = await app.pair();
  const link = faultyLink();
  const steady = await enterConversation(await openApp(author));
  const flaky = await enterConversation(await openApp(finder, { prepare: link.prepare }));
  await link.ready();
  return { steady, flaky, link };
}

test('a lost acknowledgement leads to a resend, and to one message', async ({ chat }) => {
  const { steady, flaky, link } = chat;
  link.loseNext('message.accepted');
  await say(flaky, 'Only once');
  await expect(exactly(flaky, 'sent')).toBeVisible();

  const [first, second] = link.sent('message.send');
  expect(second).toEqual(first);
  for (const page of [steady, flaky]) {
    await expect(bubbles(page)).toHaveText(['Only once']);
    await expect(exactly(page, '1 message')).toBeVisible();
  }
});

test('a socket that goes silent is replaced, and both sides catch up', async ({ chat }) => {
  const { steady, flaky, link } = chat;
  link.silence();
  await say(steady, 'Are you there?');
  await askToReveal(steady);
  await say(flaky, 'Into the void');

  await expect(exactly(flaky, 'sent')).toBeVisible({ timeout: 40_000 });
  await expect(button(flaky, 'They asked – accept')).toBeVisible();
  for (const page of [steady, flaky]) {
    await expect(bubbles(page)).toHaveText(['Are you there?', 'Into the void']);
  }
});

test('queued messages keep their order across a restart', async ({ chat }) => {
  const { steady, flaky, link } = chat;
  await link.cut();
  for (const text of ['1', '2', '3']) await say(flaky, text);
  await reload(flaky);
  await expect(exactly(flaky, 'sending')).toHaveCount(3);

  link.restore();
  await say(flaky, '4');
  await expect(exactly(flaky, 'sent')).toBeVisible({ timeout: 40_000 });
  for (const page of [steady, flaky]) await expect(bubbles(page)).toHaveText(['1', '2', '3', '4']);
});

test('a network that closes every socket while HTTP works is named as the cause', async ({
  chat,
}) => {
  await chat.link.cut();
  await expect(chat.flaky.getByText(/network blocks live chat/)).toBeVisible({ timeout: 20_000 });
});
