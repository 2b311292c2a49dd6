import type { LocalServer } from '../../local/start';

export const MODERATOR = 'moderator@bottle.example';
export const SENT = { sentTo: 'Cantonal police', sentOn: '2027-03-09' };

/** A browser without script: it keeps cookies, and sends the last page's form token back. */
export function browser(url: string) {
  const cookies = new Map<string, string>();
  let csrf = '';

  async function visit(path: string, form?: object) {
    const response = await fetch(url + path, {
      method: form ? 'POST' : 'GET',
      redirect: 'manual',
      headers: { cookie: [...cookies].map((pair) => pair.join('=')).join('; '), origin: 'null' },
      body: form && new URLSearchParams({ csrf, ...form }),
    });
    for (const line of response.headers.getSetCookie()) {
      const [name = '', value = ''] = line.split(/[=;]/);
      cookies.set(name, value);
    }
    const html = await response.text();
    csrf = /name="csrf" value="([^"]+)"/.exec(html)?.[1] ?? csrf;
    return { status: response.status, location: response.headers.get('location'), html };
  }
  return { cookies, visit };
}

export async function moderator(app: { url: string; server: LocalServer }, email = MODERATOR) {
  const { cookies, visit } = browser(app.url);
  async function signIn() {
    await visit('/moderation/sign-in');
    await visit('/moderation/sign-in', { email });
    await app.server.idle();
    const code = app.server.mailbox.read(email).at(-1)?.subject;
    return visit('/moderation/sign-in/code', { code });
  }
  await signIn();

  /** The paths of the open cases, in the queue's order. */
  const queue = async (): Promise<string[]> =>
    (await visit('/moderation')).html.match(/\/moderation\/cases\/[\w-]+/g) ?? [];
  await queue();

  const decide = (path: string, action: string, more = {}) =>
    visit(path, { action, seen: 'open', note: 'Not here.', ...more });
  return {
    cookies,
    visit,
    signIn,
    queue,
    decide,
    /** Opens a case or a member and decides as a browser would, with the page's own hidden fields. */
    async submit(path: string, action: string, more = {}) {
      const { html } = await visit(path);
      const hidden = [...html.matchAll(/name="(seen|revision|version)" value="([^"]+)"/g)];
      return decide(path, action, {
        ...Object.fromEntries(hidden.map((field) => field.slice(1))),
        ...more,
      });
    },
    decideFirst: async (action: string, more = {}) =>
      decide((await queue())[0] ?? '', action, more),
  };
}
