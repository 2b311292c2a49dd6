import { createRequire } from 'node:module';
import { BOTTLE_TEXT } from '../backend/testing/client';
import { askToReveal, button, dialogButton, enterConversation } from './support/chat';
import { expect, test } from './support/fixtures';
import { latestCode } from './support/sign-in';
import { enlargeText, textFaults } from './support/text-fit';

// German has the longest words. The app's files aren't ES modules to Node, so it is required.
const de = createRequire(import.meta.url)('../frontend/i18n/de');
const { common, conversation, ocean, pages, premium, report, settings, signIn, welcome } = de;

const SMALL = { width: 320, height: 568 };
const PHONES = [
  { viewport: SMALL, scale: 1 },
  { viewport: { width: 390, height: 844 }, scale: 2 },
  // A line holds about 14 letters here, so long words have to break.
  { viewport: SMALL, scale: 2, wordsMayBreak: true },
];

for (const { viewport, scale, wordsMayBreak } of PHONES) {
  test(`German fits ${viewport.width} px at ${scale * 100}% text`, async ({ app, openApp }) => {
    const prepare = (window) => enlargeText(window, scale);
    const phone = { locale: 'de-CH', viewport, prepare };
    let page = await openApp(null, phone);

    // A row's name goes on with its value or its details.
    const row = (label: string) =>
      button(page, new RegExp(`^${label.replaceAll('?', '\\?')}( |$)`)).last();
    const press = (label: string) => row(label).click();
    const fill = (name: string, text: string) => page.getByRole('textbox', { name }).fill(text);
    async function check(landmark: string) {
      await expect(page.getByText(landmark).filter({ visible: true }).first()).toBeVisible();
      await expect.poll(() => textFaults(page, { wordsMayBreak }), landmark).toEqual([]);
    }

    await test.step('joining', async () => {
      await check(welcome.audience);
      await press(welcome.createAccount);
      await check(signIn.legal.agreement);
      await fill(signIn.email.label, 'lea@example.ch');
      await press(signIn.email.send);
      await check(signIn.code.title);
      await fill(signIn.code.label, await latestCode(app, 'lea@example.ch'));
      for (const [part, text] of Object.entries({ day: '4', month: '5', year: '1996' })) {
        await fill(signIn.age[part].label, text);
      }
      await check(signIn.age.title);
      await press(common.continue);
      await check(signIn.age.confirm.yes);
      await press(signIn.age.confirm.yes);
      await check(signIn.offer.title);
      await press(signIn.offer.decline);
      await check(de.verification.consent.heading);
    });

    const author = await app.member();
    const socialLinks = ['instagram.com/maximiliane.vom.zuerichsee'];
    await author.ok('PUT', '/me/profile', { firstName: 'Maximiliane', bio: '', socialLinks });
    await author.throw(BOTTLE_TEXT);
    page = await openApp(await app.member(), phone);

    await test.step('the ocean', async () => {
      await check(ocean.intro.title);
      await press(ocean.throw);
      await fill(ocean.write.label, BOTTLE_TEXT);
      await check(ocean.write.title);
      await dialogButton(page, ocean.write.submit).click();
      await check(settings.homeScreen.title);
      await press(settings.homeScreen.dismiss);
      await press(ocean.own.title);
      await check(ocean.own.takeBack);
      await press(common.back);
      await press(ocean.find);
      await check(ocean.found.open);
      await press(ocean.found.open);
    });

    await test.step('a conversation', async () => {
      await check(conversation.start.reply);
      await askToReveal(await enterConversation(await openApp(author)));
      await press(conversation.reveal.asked);
      await check(conversation.reveal.accept);
      await dialogButton(page, conversation.reveal.accept).click();
      await check(socialLinks[0]);
      await press(common.close);
      await press(conversation.menu.title);
      await press(conversation.menu.report);
      await check(report.block);
      await press(common.cancel);
      await press(common.back);
      await check(ocean.banner.writeForLater);
      if (scale === 1)
        await expect(row(ocean.banner.writeForLater)).toBeInViewport({ ratio: 0.99 });
    });

    await test.step('settings', async () => {
      await page.getByRole('tab', { name: common.tabs.Settings }).click();
      await check(settings.export);
      for (const [label, landmark] of [
        [de.account.title, de.account.devices.signOut],
        [settings.trust.title, settings.trust.causes],
        [settings.plan.label, premium.restore],
        [pages.terms.title, pages.terms.parts.who.heading],
      ]) {
        await press(label);
        await check(landmark);
        await press(common.back);
      }
      await press(settings.deletion.label);
      await check(settings.deletion.title);
    });
  });
}
