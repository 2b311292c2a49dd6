import type { Page } from '@playwright/test';
import { TEXTS } from '../backend/ocean/testing/texts';
import { connect } from '../backend/realtime/testing/socket';
import { expect, expectAccessible, reload, test } from './support/fixtures';
import { button, expectLeft } from './support/ocean';

test('a language is skipped, and undone on the Ocean and in Settings', async ({ app, openApp }) => {
  await (await app.member()).throw(TEXTS.de);
  const page = await openApp(await app.member());

  async function skipGerman() {
    await button(page, 'Find a bottle').click();
    await expect(page.getByText('In German', { exact: true })).toBeVisible();
    await expect(page.getByText(TEXTS.de)).toHaveAttribute('lang', 'de');
    await expectAccessible(page);
    await button(page, 'I can’t read this').click();
    await expect(page.getByText('Skipping bottles in German')).toBeVisible();
    await expectLeft(page, 'Pickups', 3);
  }

  await skipGerman();
  await button(page, 'Undo').click();
  await expect(page.getByText('Skipping bottles in German')).toBeHidden();

  await skipGerman();
  await button(page, 'Find a bottle').click();
  await expect(page.getByText('Nothing new, except in languages you skip')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /Skipped languages.*German/).click();
  await button(page, 'Stop skipping German').click();
  await expect(button(page, /Skipped languages.*German/)).toBeHidden();
  await button(page, 'How it works').click();
  await expect(page.getByRole('dialog')).toContainText('your bottle drifts again');
  await page.keyboard.press('Escape');

  await page.getByRole('tab', { name: 'Ocean' }).click();
  await button(page, 'Find a bottle').click();
  await expect(page.getByText(TEXTS.de)).toBeVisible();
});

test('in French at 320 by 568 with a notch, no card is cut above the buttons', async ({
  app,
  openApp,
}) => {
  const member = await app.member();
  const page = await openApp(member, {
    locale: 'fr-CH',
    viewport: { width: 320, height: 568 },
    async prepare(page: Page) {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: 44, bottom: 34 },
      });
    },
  });

  /** The column that holds the cards would scroll if one of them were cut. */
  async function expectWhole(words: string | RegExp) {
    const text = page.getByText(words).filter({ visible: true }).first();
    const cut = () =>
      text.evaluate((node) => {
        while (node && getComputedStyle(node).overflowY !== 'auto') node = node.parentElement;
        return node && node.scrollHeight - node.clientHeight;
      });
    await expect.soft.poll(cut, { message: String(words), timeout: 5000 }).toBe(0);
  }

  await expectWhole('Mode d’emploi');
  await member.throw(TEXTS.fr);
  await expectWhole(/écran d’accueil/);
  await reload(page);
  await expectWhole('Mode d’emploi');
  await button(page, 'Compris').click();
  await button(page, 'Trouver une bouteille').click();
  await expectWhole(/Aucune bouteille en vue/);

  await member.ok('PUT', '/me/preferences', { mail: false });
  await member.ok('PUT', '/me/watch');
  await reload(page);
  await expectWhole('Activer les e-mails');

  await (await app.member()).throw(TEXTS.de);
  await button(page, 'Trouver une bouteille').click();
  await button(page, 'Illisible pour moi').click();
  await expectWhole('Bouteilles en allemand ignorées');
  await button(page, 'Trouver une bouteille').click();
  await expectWhole(/sauf dans des langues/);

  await member.ok('PUT', '/me/preferences', { skippedLanguages: [] });
  await member.find();
  await app.setClock(new Date(Date.now() + 11 * 60_000));
  await reload(page);
  await expectWhole('La marée l’a reprise');

  const finder = await app.member();
  await finder.ok('PUT', '/me/preferences', { skippedLanguages: ['de'] });
  const conversationId = await finder.open((await finder.find()).id);
  const socket = await connect(finder);
  await socket.say(conversationId, 'Bonjour');
  socket.reveal(conversationId);
  await app.setClock(new Date(Date.now() + 60 * 3_600_000));
  await reload(page);
  await expectWhole(/Sans ta réponse/);

  await finder.leave(conversationId);
  await expectWhole('La marée l’a reprise');
  await button(page, 'Fermer').click();
  await expectWhole('L’autre personne est partie');
});
