import { spawn } from 'node:child_process';
import { Builder, By, until } from 'selenium-webdriver';
import { freePort } from '../../scripts/postgres';
import { expect, test as base } from './fixtures';

const PATIENCE_MS = 30_000;

/** The system's WebKit. Playwright drives only a build of its own, so this speaks WebDriver. */
async function startWebKit(stops: (() => unknown)[]) {
  const port = await freePort();
  const server = `http://127.0.0.1:${port}`;
  const process = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore' });
  stops.push(() => process.kill());
  await expect(() => fetch(`${server}/status`)).toPass();

  const driver = await new Builder()
    .usingServer(server)
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build();
  stops.push(() => driver.quit());

  const find = (xpath: string) =>
    driver.wait(
      until.elementLocated(By.xpath(`${xpath}[not(ancestor::*[@aria-hidden="true"])]`)),
      PATIENCE_MS,
    );
  // WebDriver doesn't wait for an element to stop moving, or to be uncovered.
  const retry = (act: () => Promise<unknown>) => expect(act).toPass({ timeout: PATIENCE_MS });

  return {
    async open(url: string, { token }: { token: string }) {
      await driver.get(new URL('/health', url).href);
      await driver.executeScript("localStorage['bottle.token'] = arguments[0]", token);
      await driver.get(url);
    },
    back: () => driver.executeScript('history.back()'),
    press: (name: string) =>
      retry(() =>
        find(
          `//*[@role="button"][@aria-label="${name}" or .="${name}"][not(@aria-disabled="true")]`,
        ).click(),
      ),
    type: (text: string) => retry(() => find('//textarea').sendKeys(text)),
    expectText: (text: string) =>
      retry(async () =>
        expect(await find(`//*[contains(text(), "${text}")]`).isDisplayed()).toBe(true),
      ),
  };
}

export const test = base.extend<{ webKit: Awaited<ReturnType<typeof startWebKit>> }>({
  async webKit({}, use) {
    const stops = [];
    try {
      await use(await startWebKit(stops));
    } finally {
      for (const stop of stops.reverse()) await Promise.allSettled([stop()]);
    }
  },
});
