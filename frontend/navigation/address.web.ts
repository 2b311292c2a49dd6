// The browser's Back works as Android's does. Each open screen, window and sheet has one entry in
// the history, and a step back closes the top one. React Navigation's own linking counts only screens.
import { SCREEN_PATHS } from '@bottle/protocol/wire';
import type { NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { addressOf, memberScreensAt } from '../routes/addresses';
import { backHandlers, watchBackHandlers } from '../routes/back-handlers';
import { navigationRef } from '../routes/navigation-ref';
import type { Stage } from '../store/session/stage';

/** What the browser keeps with each entry, through a reload too. */
interface Entry {
  /** How many steps back the app's first screen is. */
  depth: number;
  /** Where a link leads, while the member may still have to sign in. */
  destination?: string;
}

/** An entry pushed just as a reload begins replaces the previous one, so its depth can be one too high. */
function entry(): Entry {
  const saved: Entry = { depth: 0, ...history.state };
  const entriesBefore = window.navigation?.currentEntry?.index ?? Infinity;
  return { ...saved, depth: Math.min(saved.depth, entriesBefore) };
}

let { depth, destination } = entry();
let address = location.pathname;
if (memberScreensAt(address)) destination = address;

/** The app's own step back is under way. */
let rewinding = false;

export const currentAddress = (): string => address;

export const hasDestination = (): boolean => destination !== undefined;

/** After a crash the app restarts at the Ocean. Back wasn't tracked meanwhile, so the depth is read again. */
export function forgetAddress(): void {
  address = SCREEN_PATHS.ocean;
  destination = undefined;
  depth = entry().depth;
  rewinding = false;
}

/** The browser has it from the start. */
export async function readLaunchAddress(): Promise<void> {}

export function useAddress(stage: Stage): void {
  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    // One tap may close a window and open a screen. Only the outcome goes into the history.
    const followSoon = () => queueMicrotask(() => signal.aborted || followApp(stage));

    const stops = [navigationRef.addListener('state', followSoon), watchBackHandlers(followSoon)];
    addEventListener('popstate', () => followBrowser(stage), { signal });
    // Some windows can't be closed with Back. Their history entry is then put back.
    addEventListener('popstate', () => setTimeout(followSoon), { signal });
    // The destination is kept until the member acts, since a saved session may turn out to be over.
    for (const type of stage === 'complete' ? ['pointerdown', 'keydown', 'click'] : []) {
      addEventListener(type, () => (destination = undefined), { signal, capture: true });
    }
    followSoon();

    return () => {
      listening.abort();
      stops.forEach((stop) => stop());
    };
  }, [stage]);
}

function followBrowser(stage: Stage): void {
  const moved = entry().depth - depth;
  depth += moved;
  if (rewinding) {
    rewinding = false;
  } else if (moved < 0) {
    const closeTop = backHandlers.at(-1);
    if (closeTop) return closeTop();
    for (let step = moved; step < 0 && navigationRef.canGoBack(); step++) navigationRef.goBack();
  } else if (stage === 'complete' && location.pathname !== address) {
    const routes = memberScreensAt(location.pathname);
    if (routes) navigationRef.resetRoot({ routes });
  }
}

function followApp(stage: Stage): void {
  const state = navigationRef.current?.getRootState();
  if (rewinding || !state) return;
  const shown = addressOf(state.routes);
  address = shown === SCREEN_PATHS.ocean && stage !== 'complete' ? (destination ?? shown) : shown;

  // After a reload, the entries wait for the screens that are about to come back.
  const wanted = stage === 'starting' ? depth : stepsBack(state) + backHandlers.length;
  if (wanted < depth) {
    rewinding = true;
    return history.go(wanted - depth);
  }
  while (depth < wanted) history.pushState({ depth: ++depth, destination }, '', address);
  if (location.pathname !== address || entry().destination !== destination) {
    history.replaceState({ depth, destination }, '', address);
  }
}

/** Back leads down the stack, then from any other tab to the first. */
function stepsBack({ index, routes }: NavigationState): number {
  return index + (routes[0]?.state?.index ? 1 : 0);
}
