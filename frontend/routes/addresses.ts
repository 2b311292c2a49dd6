import { PAGE_PATHS, SCREEN_PATHS } from '@bottle/protocol/wire';
import type { InitialState } from '@react-navigation/native';
import type { Routes, TabRoutes } from './routes';

export type Stack = InitialState['routes'];

const onTab = (name: keyof TabRoutes): Stack => [{ name: 'Tabs', state: { routes: [{ name }] } }];

const MEMBER_STACKS = new Map<string, Stack>([
  [SCREEN_PATHS.conversation, [{ name: 'Tabs' }, { name: 'Conversation' }]],
  [SCREEN_PATHS.myBottles, [{ name: 'Tabs' }, { name: 'MyBottles' }]],
  [SCREEN_PATHS.history, onTab('History')],
  [SCREEN_PATHS.settings, onTab('Settings')],
]);

/** The screens, bottom first, that an address opens for a member who has finished joining. */
export function memberScreensAt(path: string): Stack | undefined {
  return MEMBER_STACKS.get(path);
}

/** The page that an address opens for anyone, if any. */
export function pagesAt(path: string): Stack {
  return Object.entries(PAGE_PATHS)
    .filter(([, pagePath]) => pagePath === path)
    .map(([page]) => ({ name: 'Page', params: { page } }));
}

/** A screen with no address of its own shows that of the screen below it. */
export function addressOf(stack: Stack): string {
  const find = (name: keyof Routes) => stack.find((route) => route.name === name);
  const { page } = (find('Page')?.params ?? {}) as Partial<Routes['Page']>;
  if (page && page !== 'contact') return PAGE_PATHS[page];

  const tabs = find('Tabs')?.state;
  const tab = tabs?.routes[tabs.index ?? 0]?.name;
  // A conversation opened from History keeps `/history`: reloading `/conversation` would show the latest.
  if (tab === 'History') return SCREEN_PATHS.history;
  if (find('Conversation')) return SCREEN_PATHS.conversation;
  if (find('MyBottles')) return SCREEN_PATHS.myBottles;
  return tab === 'Settings' ? SCREEN_PATHS.settings : SCREEN_PATHS.ocean;
}
