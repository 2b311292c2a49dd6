import { SCREEN_PATHS } from '@bottle/protocol/wire';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { reloadIfUpgraded } from '../browser/upgrade';
import { Screen } from '../components/screen';
import { ErrorState, LoadingState } from '../components/states';
import { currentAddress } from './address';

type MemberScreens = typeof import('./member-screens');

let fetched: MemberScreens | undefined;
let warmedUp: Promise<void> | undefined;

async function fetchScreens(): Promise<MemberScreens> {
  return (fetched ??= await import('./member-screens'));
}

/** If this fails, the first screen to open tries again. */
export function prefetchMemberScreens(): void {
  // Reading the export runs the first screen's modules now, while `GET /me` is still on its way.
  fetchScreens()
    .then((screens) =>
      currentAddress() === SCREEN_PATHS.conversation
        ? screens.ConversationScreen
        : screens.OceanScreen,
    )
    .catch(() => undefined);
}

/**
 * A screen whose code the web fetches on demand. Unlike `React.lazy`, it can try again after a
 * failed download. With `warmsUp`, it readies the other screens once it is drawn.
 */
export function lazyScreen<Props extends object>(
  pick: (screens: MemberScreens) => ComponentType<Props>,
  { warmsUp = false } = {},
): ComponentType<Props> {
  return function Lazy(props: Props): ReactElement {
    const [Loaded, setLoaded] = useState(() => fetched && pick(fetched));
    const [failed, setFailed] = useState(false);

    useEffect(() => {
      if (Loaded || failed) return;
      fetchScreens()
        .catch(reloadIfUpgraded)
        .then(
          (screens) => setLoaded(() => pick(screens)),
          () => setFailed(true),
        );
    }, [Loaded, failed]);

    useEffect(() => {
      if (Loaded && warmsUp) warmedUp ??= fetched?.warmUp(fetched);
    }, [Loaded]);

    if (Loaded) return <Loaded {...props} />;
    return (
      <Screen>
        {failed ? (
          <ErrorState failure={{ code: 'offline' }} onRetry={() => setFailed(false)} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  };
}
