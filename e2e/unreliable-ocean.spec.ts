import type { Locator } from '@playwright/test';
import { dialogButton } from './support/chat';
import { expect, test } from './support/fixtures';
import { button, expectLeft, foundText, TEXT, write } from './support/ocean';
import { FAULTS, SEED, unreliableNetwork } from './support/unreliable';

const CALLS = {
  watch: /^PUT \/me\/watch$/,
  unwatch: /^DELETE \/me\/watch$/,
  throw: /^POST \/bottles$/,
  takeBack: /^DELETE \/bottles\//,
  find: /^POST \/bottles\/pickup$/,
  throwBack: /^POST .*\/return$/,
  open: /^POST .*\/open$/,
};

/** None of these happens in this test, so none may be said even for a frame. */
const FALSE_CLAIMS = /tide took|ran out|slipped away|went back to the sea|no pickups|already left/;
const FAILURES = /No connection|unavailable for a moment/;

test(`the screen agrees with the server when any ocean action meets any fault (seed ${SEED})`, async ({
  app,
  openApp,
}) => {
  test.slow();
  const network = unreliableNetwork();
  const member = await app.member({ premium: true });
  const page = await openApp(member, { prepare: network.prepare });
  const faults = new Map(Object.values(CALLS).map((call) => [call, network.shuffled(FAULTS)]));

  await page.evaluate(() => {
    window.said = [];
    new MutationObserver((changes) => {
      for (const { type, target, addedNodes } of changes) {
        for (const node of type === 'characterData' ? [target] : addedNodes)
          window.said.push(node.textContent);
      }
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  const saidSinceLastAsked = () => page.evaluate(() => window.said.splice(0).join('\n'));

  /** One tap is enough, and nothing is called a failure, unless the request never arrived. */
  async function tap(control: Locator, call: RegExp, result: Locator) {
    const fault = faults.get(call).pop();
    await test.step(`${call.source}: ${fault}`, async () => {
      await network.spoil(call, fault, () => control.click());
      if (fault === 'request lost') {
        await expect(
          page.getByText('No connection').filter({ visible: true }).first(),
        ).toBeVisible();
        await expect(control).toHaveAttribute('aria-busy', 'false');
        await control.click();
      }
      await expect(result).toBeVisible();
      const said = await saidSinceLastAsked();
      expect(said).not.toMatch(FALSE_CLAIMS);
      if (fault !== 'request lost') expect(said).not.toMatch(FAILURES);
    });
  }

  async function expectBoth(bottlesLeft: number, pickupsLeft: number) {
    expect((await member.me()).quota).toMatchObject({ bottlesLeft, pickupsLeft });
    await expectLeft(page, 'Bottles', bottlesLeft);
    await expectLeft(page, 'Pickups', pickupsLeft);
  }

  const watch = button(page, 'Tell me when a bottle drifts by');
  const unwatch = button(page, 'Stop telling me');

  for (let round = 0; round < FAULTS.length; round++) {
    await tap(watch, CALLS.watch, unwatch.and(page.locator('[aria-busy=false]')));
    expect((await member.me()).watching).toBe(true);
    await tap(unwatch, CALLS.unwatch, watch);
    expect((await member.me()).watching).toBe(false);

    await write(page, TEXT);
    await tap(button(page, 'Throw'), CALLS.throw, button(page, /Your bottle is drifting/));
    expect(await member.bottles()).toHaveLength(round + 1);
    // Only the day's first take-back gives its bottle back.
    await expectBoth(Math.min(9, 10 - round), 10 - round);

    await button(page, 'Your bottles').click();
    await button(page, 'Take it back').click();
    const takenBack = page.getByRole('heading', { name: 'Out of the sea' }).nth(round);
    await tap(dialogButton(page, 'Take it back'), CALLS.takeBack, takenBack);
    await button(page, 'Back').click();
    await expectBoth(10 - round, 10 - round);

    await (await app.member()).throw();
    await tap(button(page, 'Find a bottle'), CALLS.find, foundText(page));
    await expect(foundText(page)).toHaveText((await member.me()).heldBottle.text);
    await tap(button(page, 'Throw back'), CALLS.throwBack, page.getByText('Back in the sea'));
    await expectBoth(10 - round, 10 - round);

    await button(page, 'Find a bottle').click();
    await tap(
      button(page, 'Open and reply'),
      CALLS.open,
      page.getByRole('heading', { name: /#\d{4}/ }),
    );
    await button(page, 'Back').click();
    await expect(button(page, /You’re talking with/)).toBeVisible();
    await member.leave((await member.me()).activeConversationId);
    await expectBoth(10 - round, 9 - round);
  }
});
