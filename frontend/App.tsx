import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { webSocketTransport } from './chat/web-socket-transport';
import { ICON_FONT } from './components/icon';
import { Providers } from './components/providers';
import { restoreLanguage } from './i18n/language';
import { Navigator } from './navigation/navigator';
import { appResumed } from './store/events';
import { startHost, type Host } from './store/host';
import { watchResume } from './store/resume';
import { FONT_FILES } from './theme/fonts';

void SplashScreen.preventAutoHideAsync();

async function start(): Promise<Host> {
  const [host] = await Promise.all([
    startHost({ fetch: (url, init) => fetch(url, init), transport: webSocketTransport }),
    // The app is usable in a fallback font or language, so neither may stop it.
    Promise.allSettled([loadAsync({ ...FONT_FILES, ...ICON_FONT }), restoreLanguage()]),
  ]);
  return host;
}

export function App(): ReactElement {
  const [host, setHost] = useState<Host | null>(null);

  useEffect(() => {
    const started = start();
    void started.then(setHost).then(SplashScreen.hide);
    return () => void started.then(({ stop }) => stop());
  }, []);

  return <SafeAreaProvider>{host && <Session host={host} />}</SafeAreaProvider>;
}

function Session({ host }: { host: Host }): ReactElement {
  const runtime = useSyncExternalStore(host.subscribe, host.current);

  useEffect(() => watchResume(() => runtime.store.dispatch(appResumed())), [runtime]);

  return (
    <Providers key={runtime.id} runtime={runtime}>
      <Navigator />
    </Providers>
  );
}
