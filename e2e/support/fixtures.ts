import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { httpClient, introduce, newMember } from '../../backend/testing/client';
import { spawnServer, type ServerProcess } from '../../backend/testing/process';

export { expect };

const SERVER = fileURLToPath(new URL('server.ts', import.meta.url));

function controls(url: string) {
  const client = httpClient(url);
  return {
    url,
    client: (token?: string) => httpClient(url, token),
    member: (options = {}) => newMember(url, options),
    /** Two new members in a conversation. */
    pair: async (author = {}, finder = {}) =>
      introduce(await newMember(url, author), await newMember(url, finder)),
    setClock: (now: string | Date) => client.ok('POST', '/local/clock', { now }),
    mail: async (to: string) =>
      (await client.ok('GET', `/local/mail?to=${encodeURIComponent(to)}`)).mail,
    stockSamples: () => client.ok('POST', '/e2e/samples'),
  };
}

interface WindowOptions extends BrowserContextOptions {
  /** The address to open, by default `/`. */
  path?: string;
  /** Runs before the app loads: for routes, init scripts and the like. */
  prepare?(page: Page): Promise<unknown>;
}

interface Fixtures {
  /** The server, emptied for this test. */
  app: ReturnType<typeof controls>;
  /** Opens the app in a browser of its own, signed in as this member if there is one. */
  openApp(member?: { token: string } | null, options?: WindowOptions): Promise<Page>;
}

export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    async ({}, use) => {
      const server = await spawnServer({ CONTACT_EMAIL: 'contact@bottle.example' }, [
        '--import',
        'tsx',
        SERVER,
      ]);
      await use(server);
      await server.stop('SIGKILL');
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async app({ server }, use) {
    await httpClient(server.url).ok('POST', '/e2e/reset');
    const before = server.output().length;
    await use(controls(server.url));
    expect(server.output().slice(before), 'the server logged a fault').not.toContain('"level":50');
  },

  async openApp({ app, browser }, use) {
    const faults: string[] = [];
    const contexts = [];

    await use(async (member, { path = '/', prepare, ...options } = {}) => {
      const localStorage = member ? [{ name: 'bottle.token', value: member.token }] : [];
      const context = await browser.newContext({
        baseURL: app.url,
        storageState: { cookies: [], origins: [{ origin: app.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
      context.on('request', (request) => {
        const url = request.url();
        if (url.startsWith('http') && !url.startsWith(app.url))
          faults.push(`Left the origin: ${url}`);
      });

      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(path);
      return page;
    });

    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },
});

/** Closing a window steps back in the browser's history, which aborts a reload begun in that instant. */
export async function reload(page: Page) {
  await page.reload().catch((error) => {
    if (!error.message.includes('ERR_ABORTED')) throw error;
    return page.reload();
  });
}

/** Fails on anything that axe calls serious or critical. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({
      id,
      nodes: nodes.map((node) => `${node.html} ${node.failureSummary}`),
    }));
  expect(serious).toEqual([]);
}
