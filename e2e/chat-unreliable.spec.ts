import type { Page } from '@playwright/test';
import { connect } from '../backend/realtime/testing/socket';
import { introduce } from '../backend/testing/client';
import { bubbles, button, dialogButton, enterConversation, exactly, say } from './support/chat';
import { expect, test } from './support/fixtures';
import { FAULTS, unreliableNetwork, type Fault } from './support/unreliable';

test.describe.configure({ timeout: 240_000 });

const press = (page: Page, name: string) => () => dialogButton(page, name).click();

/** A reveal is never queued, so it needs a socket that is back. A message that is sent shows it. */
async function untilConnected(page: Page) {
  await say(page, 'Still here');
  await expect(exactly(page, 'sending')).toHaveCount(0);
}

test('sending and reading end as the server has them, whatever becomes of the answers', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair();
  const path = `/conversations/${conversationId}`;
  const network = unreliableNetwork();
  const page = await enterConversation(await openApp(finder, { prepare: network.prepare }));
  const partner = await connect(author);
  const said: string[] = [];

  for (const fault of network.shuffled(FAULTS)) {
    said.push(`Mine: ${fault}`, `Theirs: ${fault}`);
    await network.spoil(/^message.send$/, fault, () => say(page, `Mine: ${fault}`));
    await expect(exactly(page, 'sent')).toBeVisible();
    await network.spoil(/^POST .*\/read$/, fault, () =>
      partner.say(conversationId, `Theirs: ${fault}`),
    );

    await expect(bubbles(page)).toHaveText(said);
    await expect(exactly(page, `${said.length} messages`)).toBeVisible();
    await expect
      .poll(() => finder.ok('GET', path))
      .toMatchObject({ messageCount: said.length, unread: 0 });
    const { closesAt } = await finder.ok('GET', path);
    await expect(page.getByText(/unless you reply/)).toHaveCount(closesAt ? 1 : 0);
  }
  await partner.close();
});

test('so do asking to reveal and withdrawing', async ({ app, openApp }) => {
  const { finder, conversationId } = await app.pair();
  const network = unreliableNetwork();
  const page = await enterConversation(await openApp(finder, { prepare: network.prepare }));
  const BUTTONS = { none: 'Ask to reveal', waiting: /Waiting for them/ };

  async function turn(from: 'none' | 'waiting', to: 'none' | 'waiting', fault: Fault) {
    await untilConnected(page);
    await network.spoil(/^reveal.set$/, fault, async () => {
      await button(page, BUTTONS[from]).click();
      if (from === 'none') await press(page, 'Ask')();
    });
    const reveal = fault === 'request lost' ? from : to;
    await expect(button(page, BUTTONS[reveal])).toBeEnabled();
    expect(await finder.ok('GET', `/conversations/${conversationId}`)).toMatchObject({ reveal });
    if (reveal === from) await turn(from, to, 'late');
  }

  for (const fault of network.shuffled(FAULTS)) {
    await turn('none', 'waiting', fault);
    await turn('waiting', 'none', fault);
  }
});

test('so do accepting a reveal, leaving and deleting', async ({ app, openApp }) => {
  const author = await app.member({ premium: true });
  const network = unreliableNetwork();
  const page = await openApp(author, { prepare: network.prepare });

  for (const fault of network.shuffled(FAULTS)) {
    const { finder, conversationId } = await introduce(
      author,
      await app.member({ firstName: 'Léa' }),
    );
    const path = `/conversations/${conversationId}`;
    const partner = await connect(finder);
    partner.reveal(conversationId);
    await untilConnected(await enterConversation(page));
    await button(page, 'They asked – accept').click();
    await network.spoil(/^reveal.set$/, fault, press(page, 'Accept and reveal'));
    if (fault === 'request lost') await expect(button(page, 'They asked – accept')).toBeEnabled();
    else await press(page, 'Close')();
    expect((await author.ok('GET', path)).reveal).toBe(
      fault === 'request lost' ? 'asked' : 'revealed',
    );
    await partner.close();

    await button(page, 'Menu').click();
    await press(page, 'Leave')();
    await network.spoil(/^POST .*\/leave$/, fault, press(page, 'Leave'));
    if (fault === 'request lost') {
      await expect(page.getByRole('dialog').getByText('No connection')).toBeVisible();
      await press(page, 'Leave')();
    }
    await expect(button(page, 'Find a bottle')).toBeEnabled();
    expect((await author.ok('GET', path)).state).toBe('closed');

    await page.getByRole('tab', { name: 'History' }).click();
    await button(page, /^Options for/).click();
    await press(page, 'Delete')();
    await network.spoil(/^DELETE \/conversations/, fault, press(page, 'Delete'));
    await expect(page.getByText('Nothing here yet')).toBeVisible();
    expect((await author.get(path)).status).toBe(404);
    await button(page, 'Go to the Ocean').click();
  }
});

for (const target of [/^DELETE \/bottles/, /^POST \/reports/]) {
  test(`so does a report that keeps the bottle out, when ${target.source} is spoilt`, async ({
    app,
    openApp,
  }) => {
    const author = await app.member({ premium: true });
    const network = unreliableNetwork();
    const page = await openApp(author, { prepare: network.prepare });

    for (const fault of network.shuffled(FAULTS)) {
      const { conversationId } = await introduce(author, await app.member());
      await button(await enterConversation(page), 'Menu').click();
      await press(page, 'Report')();
      await page.getByRole('radio', { name: 'Scam' }).click();
      await page.getByRole('checkbox', { name: /Keep my bottle/ }).click();
      await network.spoil(target, fault, press(page, 'Send report'));

      await expect(button(page, 'Find a bottle')).toBeEnabled();
      expect(await author.ok('GET', `/conversations/${conversationId}`)).toMatchObject({
        state: 'closed',
        bottle: { keptOut: true },
      });
    }
  });
}
