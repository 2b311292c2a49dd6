/** On every answer: the server's clock in ISO 8601, so that the app need not trust the phone's. */
export const SERVER_TIME_HEADER = 'server-time';

export const SOCKET_PATH = '/ws';
export const SOCKET_PROTOCOL = 'bottle.v1';
/** Browsers can't set headers on a WebSocket, so they offer this prefix and the token. */
export const BEARER_PROTOCOL_PREFIX = 'bearer.';

/** The close code of a socket whose session ended, or whose member was suspended or deleted. */
export const SOCKET_SESSION_ENDED = 4401;

/** The web addresses that mails and pushes lead to. */
export const SCREEN_PATHS = {
  ocean: '/',
  conversation: '/conversation',
  history: '/history',
  myBottles: '/my-bottles',
  settings: '/settings',
} as const;

/** The pages that need no account. */
export const PAGE_PATHS = {
  privacy: '/privacy',
  terms: '/terms',
  rules: '/rules',
  safety: '/safety',
} as const;

/** Every address at which the web app is served. All others are the server's own. */
export const APP_PATHS: string[] = Object.values({ ...SCREEN_PATHS, ...PAGE_PATHS });

/** The third-party notices: a file of the web build, which the phone apps fetch too. */
export const LICENCES_PATH = '/licences.json';

export interface Licence {
  name: string;
  /** Its short name, such as `MIT`. */
  licence: string;
  /** Its full text, or else where to find that. */
  text: string;
}

export type Licences = Record<'libraries' | 'data', Licence[]>;
