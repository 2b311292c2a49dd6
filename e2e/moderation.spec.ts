import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, test } from './support/fixtures';
import { enterBackOffice } from './support/moderation';

const DESK = { viewport: { width: 1200, height: 800 } };
const MARKUP = `<img src=x onerror=alert(1)> '; -- =1+1`;

test('a report goes through the back office to a warning and a lower score, and is reversed', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair();
  await finder.ok('POST', '/reports', { conversationId, reason: 'harassment' });
  const phone = await openApp(author);
  const desk = await openApp(null, DESK);
  await enterBackOffice(app, desk);

  await desk.getByRole('link', { name: /Reported conversation: harassment/ }).click();
  await desk.getByRole('radio', { name: /^Warn/ }).check();
  await desk.getByRole('button', { name: 'Decide' }).click();
  await expect(desk.getByRole('alert')).toContainText('Write the reason');
  await expectAccessible(desk);
  await desk.getByRole('textbox', { name: 'Reason' }).fill('No means no.');
  await desk.getByRole('button', { name: 'Decide' }).click();
  await expect(desk.getByRole('status')).toContainText('is active, with trust 50');

  await expect(phone.getByText('No means no.')).toBeVisible();
  await phone.getByRole('button', { name: 'I understand' }).click();
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await expect(phone.getByRole('button', { name: /Trust.*50/ })).toBeVisible();

  await desk.getByRole('status').getByRole('link').click();
  await expectAccessible(desk);
  await desk.getByRole('link', { name: /Reported conversation: harassment/ }).click();
  await desk.getByRole('radio', { name: /^Reverse/ }).check();
  await desk.getByRole('textbox', { name: 'Reason' }).fill('Our mistake.');
  await desk.getByRole('button', { name: 'Decide' }).click();
  await expect(phone.getByRole('button', { name: /Trust.*70/ })).toBeVisible();
});

test('members’ text stays text on a case’s page and in its case file', async ({ app, openApp }) => {
  const [author, finder] = [await app.member({ firstName: '<b>Léa</b>' }), await app.member()];
  const { id: bottleId } = await author.throw(`My bottle says ${MARKUP}`);
  await finder.find();
  await finder.ok('POST', '/reports', { bottleId, reason: 'minor', text: `I saw ${MARKUP}` });
  const desk = await openApp(null, { ...DESK, colorScheme: 'dark' });
  await enterBackOffice(app, desk);

  async function expectText(page) {
    for (const text of [`My bottle says ${MARKUP}`, `I saw ${MARKUP}`, '<b>Léa</b>']) {
      await expect(page.getByText(text)).toBeVisible();
    }
    await expect(page.locator('img[src="x"], b')).toHaveCount(0);
  }

  await desk.getByRole('link', { name: /Suspected minor/ }).click();
  await expectText(desk);
  await expectAccessible(desk);

  const download = desk.waitForEvent('download');
  await desk.getByRole('link', { name: 'Download the case file' }).click();
  const file = await desk.context().newPage();
  await file.setContent(await readFile(await (await download).path(), 'utf8'));
  await expectText(file);

  await desk.getByRole('button', { name: 'Record the escalation' }).click();
  await expect(desk.getByRole('status')).toContainText('suspended for an age check');
});
