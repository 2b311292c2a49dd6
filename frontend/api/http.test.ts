import { createFakeServer, offline, refusal, type Answer } from '../testing/fake-server';
import { createHttp, type Fetch } from './http';
import { createServerClock } from './server-clock';

function clientOver(fetch: Fetch) {
  const clock = createServerClock();
  const onRefused = jest.fn();
  const http = createHttp({ fetch, clock, token: 'mine', language: () => 'fr', onRefused });
  return { http, clock, onRefused };
}

const answering = (answer: Answer) => clientOver(createFakeServer({ 'GET /me': answer }).fetch);

afterEach(() => jest.useRealTimers());

test('sends the token, the language and a JSON body, and reads the answer', async () => {
  const fetch = jest.fn(async () => new Response('{"id":"b1"}'));

  expect(await clientOver(fetch).http.post('/bottles', { text: 'Salut' })).toEqual({ id: 'b1' });
  expect(fetch).toHaveBeenCalledWith(
    'http://localhost:8080/bottles',
    expect.objectContaining({
      method: 'POST',
      body: '{"text":"Salut"}',
      headers: {
        authorization: 'Bearer mine',
        'accept-language': 'fr',
        'content-type': 'application/json',
      },
    }),
  );
});

test.each([
  ['no body', undefined],
  ['a form, whose boundary fetch must choose', new FormData()],
])('sets no content type for %s', async (_, body) => {
  const fetch = jest.fn(async () => new Response(null, { status: 204 }));

  expect(await clientOver(fetch).http.put('/me/photo', body)).toBeUndefined();
  expect(fetch.mock.calls[0][1].body).toBe(body);
  expect(fetch.mock.calls[0][1].headers).not.toHaveProperty('content-type');
});

test('encodes the query and leaves out what is undefined', async () => {
  const server = createFakeServer({ 'GET /list': {} });
  await clientOver(server.fetch).http.get('/list', {
    query: { after: 0, before: undefined, cursor: 'a&b=c' },
  });

  expect(server.callsTo('GET /list')[0].query).toEqual({ after: '0', cursor: 'a&b=c' });
});

test('keeps an error’s details and Retry-After', async () => {
  const { http, onRefused } = answering(
    refusal('rate_limited', { field: 'email' }, { 'retry-after': '90' }),
  );

  await expect(http.get('/me')).rejects.toHaveProperty('failure', {
    code: 'rate_limited',
    field: 'email',
    retryAfterSeconds: 90,
  });
  expect(onRefused).not.toHaveBeenCalled();
});

test('calls an unreachable server offline', async () => {
  await expect(answering(offline).http.get('/me')).rejects.toHaveProperty(
    'failure.code',
    'offline',
  );
});

test('gives up after 15 s, even once the headers have come', async () => {
  jest.useFakeTimers();
  const { http } = clientOver(async (_, { signal }) => {
    const text = () => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    return Object.assign(new Response(), { text });
  });
  const failed = jest.fn();
  http.get('/me').catch((error) => failed(error.failure));

  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith({ code: 'timeout' });
});

test.each([
  [200, 'unavailable'],
  [401, 'unavailable'],
  [413, 'too_large'],
  [502, 'unavailable'],
])('a proxy’s own page with status %i is %s, and keeps the session', async (status, code) => {
  const { http, onRefused } = answering(() => new Response('<html>Hotel Wi-Fi', { status }));

  await expect(http.get('/me')).rejects.toHaveProperty('failure', { code });
  expect(onRefused).not.toHaveBeenCalled();
});

test.each([
  ['unauthenticated', 1],
  ['suspended', 1],
  ['banned', 1],
  ['underage', 1],
  ['wrong_code', 0],
  ['onboarding_incomplete', 0],
])('%s ends the session %i times', async (code, times) => {
  const { http, onRefused } = answering(refusal(code));

  await expect(http.get('/me')).rejects.toHaveProperty('failure.code', code);
  expect(onRefused).toHaveBeenCalledTimes(times);
});

test('the refusal of another token leaves the session alone', async () => {
  const { http, onRefused } = answering(refusal('unauthenticated'));

  await expect(http.get('/me', { token: 'for-a-code' })).rejects.toThrow('unauthenticated');
  expect(onRefused).not.toHaveBeenCalled();
});

test('follows the server’s time, whatever the phone’s clock is set to', async () => {
  jest.useFakeTimers();
  const headers = { 'server-time': '2030-05-01T10:00:00.000Z' };
  const { http, clock } = answering(() => new Response('{}', { headers }));
  await http.get('/me');

  jest.setSystemTime(new Date('1999-01-01'));
  jest.advanceTimersByTime(5000);

  expect(new Date(clock.now()).toISOString()).toBe('2030-05-01T10:00:05.000Z');
});

test.each([
  [200, ''],
  [200, '{"trustSco'],
  [409, ''],
])('a %i cut short at %j is a lost answer, never a success', async (status, body) => {
  const headers = { 'content-type': 'application/json; charset=utf-8' };
  const { http } = answering(() => new Response(body, { status, headers }));

  await expect(http.get('/me')).rejects.toHaveProperty('failure', { code: 'offline' });
});

test('has the right time after a night in which the phone slept, and its monotonic clock stood', async () => {
  jest.useFakeTimers();
  const headers = { 'server-time': '2030-05-01T22:00:00.000Z' };
  const { http, clock } = answering(() => new Response('{}', { headers }));
  await http.get('/me');

  jest.setSystemTime(Date.now() + 9 * 3_600_000);

  expect(new Date(clock.now()).toISOString()).toBe('2030-05-02T07:00:00.000Z');
});
