import { chromium, type Browser, type Page } from '@playwright/test';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { startStandIn } from '../backend/local/start';
import { webApp } from '../backend/server/web-app';
import { newMember } from '../backend/testing/client';
import { findBrowser } from './browser';

const FOLDER = fileURLToPath(new URL('../docs/screenshots', import.meta.url));
const DRIFTING_BOTTLES = 12;
/** Long enough for fonts, fades and a list's last scroll. */
const SETTLE_MS = 1200;

const DRAFT =
  'My grandmother left me her recipe book, with every quantity given as “enough”. I have now ruined her plum tart four times.\n\nWhat are you happily bad at?';
const BOTTLE =
  'I missed the last boat on purpose tonight and walked home along the lake. Two hours, one heron, no regrets. What do you take the long way round for?';
const TALK = [
  ['finder', 'Bread. I pass three good bakeries to reach the one with the grumpy cat.'],
  ['author', 'Is the bread any better there?'],
  ['finder', 'Much worse. But last week the cat almost looked at me.'],
  ['author', 'That’s further than I got with the heron.'],
] as const;

function press(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function save(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(join(FOLDER, `${name}.png`));
  console.log(`docs/screenshots/${name}.png`);
}

async function photograph(browser: Browser, url: string): Promise<void> {
  async function open(token?: string, colorScheme: 'light' | 'dark' = 'light'): Promise<Page> {
    const localStorage = token ? [{ name: 'bottle.token', value: token }] : [];
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/Zurich',
      reducedMotion: 'reduce',
      colorScheme,
      storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    });
    await page.goto(url, { waitUntil: 'networkidle' });
    return page;
  }

  await save(await open(), 'welcome');

  // The ocean holds this one bottle, so it is the one that gets found.
  const writer = await newMember(url);
  await writer.throw(BOTTLE);
  const finder = await open((await newMember(url)).token);
  await press(finder, 'Find a bottle');
  await finder.getByRole('article').waitFor();
  await save(finder, 'found');

  await press(finder, /^Open/);
  const author = await open(writer.token);
  await press(author, /You’re talking with/);
  const pages = { author, finder };
  for (const [speaker, text] of TALK) {
    const field = pages[speaker].getByRole('textbox', { name: 'Message' });
    await field.fill(text);
    await field.press('Enter');
    for (const page of [author, finder]) await page.getByRole('log').getByText(text).waitFor();
  }
  await save(finder, 'conversation');

  for (let count = 0; count < DRIFTING_BOTTLES; count++) await (await newMember(url)).throw();
  const { token } = await newMember(url);
  await save(await open(token, 'dark'), 'ocean-dark');
  const visitor = await open(token);
  await save(visitor, 'ocean');
  await press(visitor, 'Throw a bottle');
  await visitor.getByRole('textbox').fill(DRAFT);
  await save(visitor, 'write');
}

await mkdir(FOLDER, { recursive: true });
const dataFolder = await mkdtemp(join(tmpdir(), 'bottle-screenshots-'));
// Local mode without its sample members, whose bottles would be found at random.
const server = await startStandIn(
  { PORT: '0', LOG_LEVEL: 'error', DATA_DIR: dataFolder },
  { extraTopics: [webApp] },
);
try {
  const browser = await chromium.launch({ executablePath: findBrowser() });
  await photograph(browser, server.url).finally(() => browser.close());
} finally {
  await server.close();
  await rm(dataFolder, { recursive: true, force: true });
}
