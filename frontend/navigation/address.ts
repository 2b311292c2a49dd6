// A phone has no address bar. Its address is that of the last link that opened the app, and is kept
// until the member has got there, which may take signing in first.
import { APP_PATHS, SCREEN_PATHS } from '@bottle/protocol/wire';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { serverUrl } from '../api/server-url';
import { memberScreensAt, pagesAt } from '../routes/addresses';
import { navigationRef } from '../routes/navigation-ref';
import { useAppSelector } from '../store/hooks';
import { selectIsConnected } from '../store/session/slice';
import type { Stage } from '../store/session/stage';

let address: string = SCREEN_PATHS.ocean;

export const currentAddress = (): string => address;

/** Whether a link leads to a screen that needs an account. */
export const hasDestination = (): boolean => memberScreensAt(address) !== undefined;

export function forgetAddress(): void {
  address = SCREEN_PATHS.ocean;
}

export async function readLaunchAddress(): Promise<void> {
  address = pathOf(await Linking.getInitialURL()) ?? SCREEN_PATHS.ocean;
}

/** Follows the links that come while the app is running. */
export function useAddress(stage: Stage): void {
  // Until the socket connects, a session saved on the phone may still turn out to be over.
  const signedIn = useAppSelector(selectIsConnected) && stage === 'complete';

  useEffect(() => {
    if (hasDestination() ? signedIn : stage !== 'starting') forgetAddress();
  }, [stage, signedIn]);

  const follow = useEffectEvent((path: string) => {
    const [page] = pagesAt(path);
    if (page) return navigationRef.dispatch(CommonActions.navigate(page.name, page.params));

    if (!signedIn) address = path;
    if (stage === 'complete') {
      navigationRef.resetRoot({ routes: memberScreensAt(path) ?? [{ name: 'Tabs' }] });
    } else if (navigationRef.getCurrentRoute()?.name === 'Welcome') {
      navigationRef.dispatch(CommonActions.setParams({ waiting: hasDestination() }));
    }
  });

  useEffect(() => {
    const links = Linking.addEventListener('url', ({ url }) => {
      const path = pathOf(url);
      if (path) follow(path);
    });
    return () => links.remove();
  }, []);
}

/** Other links reach the app too, such as the one that starts a development build. */
function pathOf(url: string | null): string | undefined {
  const bare = url?.replace(/[?#].*/, '');
  return APP_PATHS.find((path) => serverUrl(path) === bare);
}
