import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Screen } from '../components/screen';
import { ErrorState, LoadingState } from '../components/states';

type LazyScreen<Props> = ComponentType<Props> & { preload: () => void };

/**
 * A screen whose code the web fetches on demand. Unlike `React.lazy`, it can try again after a
 * failed download.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): LazyScreen<Props> {
  let cached: ComponentType<Props> | undefined;
  const fetchScreen = async () => (cached ??= await load());

  function Lazy(props: Props): ReactElement {
    const [Loaded, setLoaded] = useState(() => cached);
    const [failed, setFailed] = useState(false);

    useEffect(() => {
      if (Loaded || failed) return;
      fetchScreen().then(
        (screen) => setLoaded(() => screen),
        () => setFailed(true),
      );
    }, [Loaded, failed]);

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
  }

  // A failed preload is tried again when the screen opens.
  return Object.assign(Lazy, { preload: () => void fetchScreen().catch(() => undefined) });
}
