import { createFakeLinks } from '../testing/fake-links';
import { createSocket } from './socket';

const FRAME = { type: 'reveal.set', conversationId: 'c1', requested: true } as const;

function connecting() {
  const links = createFakeLinks();
  const socket = createSocket(links.transport, 'mine');
  const events = jest.fn();
  socket.onEvent(events);
  socket.wake();
  return { links, socket, events };
}

function connected() {
  const parts = connecting();
  parts.links.latest().emit({ type: 'ready' });
  parts.events.mockClear();
  return parts;
}

/** Drops the link and measures the pause before the next one. */
function pauseAfterDrop(links) {
  const before = Date.now();
  links.latest().drop();
  jest.advanceTimersToNextTimer();
  return Date.now() - before;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends nothing until the server says that it is ready', () => {
  const { links, socket, events } = connecting();
  expect(socket.send(FRAME)).toBe(false);

  links.latest().emit({ type: 'ready' });

  expect(socket.send(FRAME)).toBe(true);
  expect(links.latest()).toMatchObject({ token: 'mine', sent: [FRAME] });
  expect(events.mock.calls).toEqual([[{ type: 'ready' }]]);
});

test('never connects without a token', () => {
  const links = createFakeLinks();
  createSocket(links.transport, null).wake();
  expect(links.all).toEqual([]);
});

test('keeps a quiet link whose pings are answered, and keeps the pongs to itself', () => {
  const { links, socket, events } = connected();
  for (let beat = 0; beat < 5; beat++) {
    jest.advanceTimersByTime(10_000);
    links.latest().emit({ type: 'pong' });
  }

  expect(socket.status()).toBe('ready');
  expect(links.all[0].sent).toEqual(Array(5).fill({ type: 'ping' }));
  expect(events).not.toHaveBeenCalled();
});

test('replaces a link whose frames vanish within 20 s, and ignores it from then on', () => {
  const { links, socket, events } = connected();
  jest.advanceTimersByTime(20_000);
  expect(links.all.map((link) => link.closed)).toEqual([true, false]);

  links.latest().emit({ type: 'ready' });
  links.all[0].emit({ type: 'me.changed' });
  links.all[0].drop();

  expect(socket.status()).toBe('ready');
  expect(events.mock.calls).toEqual([[{ type: 'ready' }]]);
});

test('gives up on a handshake that hangs', () => {
  const { links } = connecting();
  jest.advanceTimersByTime(9000);
  expect(links.all.map((link) => link.closed)).toEqual([true, false]);
});

test.each([
  [0, [250, 500, 1000, 2000, 4000, 7500, 7500]],
  [1, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
])('backs off up to a cap when chance gives %i, and starts over once ready', (chance, pauses) => {
  jest.spyOn(Math, 'random').mockReturnValue(chance);
  const { links } = connecting();
  expect(pauses.map(() => pauseAfterDrop(links))).toEqual(pauses);

  links.latest().emit({ type: 'ready' });
  expect(pauseAfterDrop(links)).toBe(pauses[0]);
});

test('waking skips the backoff', () => {
  const { links, socket } = connected();
  links.latest().drop();
  socket.wake();
  links.latest().emit({ type: 'ready' });
  jest.advanceTimersByTime(5000);

  expect(links.all).toHaveLength(2);
  expect(socket.status()).toBe('ready');
});

test('waking tests a link that looks ready, and waking again doesn’t put off the verdict', () => {
  const { links, socket } = connected();
  socket.wake();
  jest.advanceTimersByTime(7000);
  socket.wake();
  jest.advanceTimersByTime(1000);

  expect(links.all[0]).toMatchObject({ sent: [{ type: 'ping' }], closed: true });
});

test('doesn’t retry by itself once the server has ended the session', () => {
  const { links, socket } = connected();
  links.latest().drop(4401);

  expect(socket.status()).toBe('ended');
  expect(jest.getTimerCount()).toBe(0);
});

test('stopping is final', () => {
  const { links, socket } = connected();
  socket.stop();
  socket.wake();

  expect(links.all.map((link) => link.closed)).toEqual([true]);
  expect(jest.getTimerCount()).toBe(0);
});
