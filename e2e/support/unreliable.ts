import type { Page, Route, WebSocketRoute } from '@playwright/test';
import fc from 'fast-check';
import { setTimeout as sleep } from 'node:timers/promises';

/** With all but the first, the server acts on the request. */
export const FAULTS = ['request lost', 'answer lost', 'bad gateway', 'late', 'doubled'] as const;
export type Fault = (typeof FAULTS)[number];

/** `SEED=7 npx playwright test unreliable` tries another order and other delays. */
export const SEED = Number(process.env.SEED ?? 1);

const LATE_MS = 700;
const JITTER_MS = 80;

interface Trap {
  target: RegExp;
  fault: Fault;
  sprung(): void;
}

/**
 * Stands between a page and the real server. Every answer and event is held up a little, by the
 * seed, so that they overtake one another, and `spoil` ruins one exchange.
 */
export function unreliableNetwork(seed = SEED) {
  let draws = 0;
  let trap: Trap | undefined;

  const draw = <Value>(values: fc.Arbitrary<Value>) =>
    fc.sample(fc.noBias(values), { seed: seed * 100_000 + draws++, numRuns: 1 })[0];
  const jitter = () => sleep(draw(fc.nat(JITTER_MS)));

  function takeTrap(name: string) {
    const taken = trap?.target.test(name) ? trap : undefined;
    if (taken) trap = undefined;
    return taken;
  }

  async function relayCall(route: Route, fault?: Fault) {
    if (fault === 'request lost') return route.abort();
    if (fault === 'doubled') await route.fetch();
    const response = await route.fetch();
    await (fault === 'late' ? sleep(LATE_MS) : jitter());
    if (fault === 'answer lost') return route.abort();
    if (fault === 'bad gateway') return route.fulfill({ status: 502, body: 'Bad Gateway' });
    return route.fulfill({ response });
  }

  async function onCall(route: Route) {
    const request = route.request();
    if (request.resourceType() !== 'fetch') return route.fallback();
    const taken = takeTrap(`${request.method()} ${new URL(request.url()).pathname}`);
    // The page may close or reload with a call under way.
    await relayCall(route, taken?.fault).catch(() => undefined);
    taken?.sprung();
  }

  // A socket keeps its frames in order, and loses one only by breaking.
  function onSocket(page: WebSocketRoute) {
    const server = page.connectToServer();
    let queue: Promise<unknown> = Promise.resolve();
    let awaited: Trap | undefined;
    let broken = false;

    function breakLink() {
      broken = true;
      return Promise.all([page.close(), server.close()]);
    }

    page.onMessage((frame) => {
      if (broken) return;
      const taken = takeTrap(JSON.parse(String(frame)).type);
      if (taken?.fault === 'request lost') return void breakLink().then(taken.sprung);
      awaited ??= taken;
      server.send(frame);
      if (taken?.fault === 'doubled') server.send(frame);
    });

    server.onMessage((frame) => {
      const { fault, sprung } = awaited ?? {};
      awaited = undefined;
      const due = fault === 'late' ? sleep(LATE_MS) : jitter();
      queue = Promise.all([queue, due]).then(async () => {
        if (fault === 'answer lost' || fault === 'bad gateway') await breakLink();
        if (!broken) page.send(frame);
        if (!broken && fault === 'doubled') page.send(frame);
        sprung?.();
      });
    });
  }

  return {
    /** For `openApp`'s option of the same name. */
    async prepare(page: Page) {
      await page.route('**/*', onCall);
      await page.routeWebSocket('**/ws', onSocket);
    },

    /**
     * Runs `act`, and resolves once the first exchange that matches has met its fault. `target` is
     * tried on calls, such as `POST /bottles`, and on the app's frames, such as `reveal.set`.
     */
    async spoil(target: RegExp, fault: Fault, act: () => Promise<unknown>) {
      const met = new Promise<void>((sprung) => (trap = { target, fault, sprung }));
      await act();
      await met;
    },

    shuffled: <Item>(items: readonly Item[]) =>
      draw(fc.shuffledSubarray([...items], { minLength: items.length })),
  };
}
