import { randomUUID } from 'node:crypto';

export const BOTTLE_TEXT = 'I missed my train and watched the lake for an hour instead.';

/** Calls a running server over HTTP, as the app does. */
export function httpClient(url: string, token?: string) {
  async function call(method: string, path: string, body?: unknown, extraHeaders = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = response.headers.get('content-type')?.includes('json')
      ? JSON.parse(bytes.toString())
      : undefined;
    const { status, headers } = response;
    return { status, headers, bytes, body: json, code: json?.error?.code };
  }

  /** The body of a call that has to succeed. */
  async function ok(method: string, path: string, body?: unknown) {
    const answer = await call(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${answer.bytes}`);
    return answer.body;
  }

  return {
    call,
    ok,
    get: (path: string) => call('GET', path),
    post: (path: string, body?: unknown) => call('POST', path, body),
    put: (path: string, body?: unknown) => call('PUT', path, body),
    delete: (path: string) => call('DELETE', path),
  };
}

/** A new verified member of a server in local mode, with shorthands for calls that must succeed. */
export async function newMember(url: string, options = {}) {
  const { token, userId, email } = await httpClient(url).ok('POST', '/local/members', options);
  const client = httpClient(url, token);
  return {
    ...client,
    url,
    token,
    id: userId,
    email,
    me: () => client.ok('GET', '/me'),
    throw: (text = BOTTLE_TEXT) => client.ok('POST', '/bottles', { text, clientId: randomUUID() }),
    find: async () => (await client.ok('POST', '/bottles/pickup')).bottle,
    throwBack: (id: string) => client.ok('POST', `/bottles/${id}/return`),
    open: async (id: string) => (await client.ok('POST', `/bottles/${id}/open`)).conversationId,
    leave: (id: string) => client.ok('POST', `/conversations/${id}/leave`),
    read: (id: string, seq: number) => client.ok('POST', `/conversations/${id}/read`, { seq }),
    bottles: async () => (await client.ok('GET', '/bottles/mine')).bottles,
  };
}

export type Member = Awaited<ReturnType<typeof newMember>>;

/** `finder` opens a new bottle by `author`, throwing back any other that comes first. */
export async function introduce(author: Member, finder: Member) {
  const { id: bottleId } = await author.throw();
  for (let found = await finder.find(); found.id !== bottleId; found = await finder.find()) {
    await finder.throwBack(found.id);
  }
  return { author, finder, bottleId, conversationId: await finder.open(bottleId) };
}
