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
import { watchResume } from './store/resume';
import { startSessions, type SessionManager } from './store/session-manager';
import { FONT_FILES } from './theme/fonts';

void SplashScreen.preventAutoHideAsync();

async function start(): Promise<SessionManager> {
  const [sessions] = await Promise.all([
    startSessions({ fetch: (url, init) => fetch(url, init), transport: webSocketTransport }),
    // The app is usable in a fallback font or language, so neither may stop it.
    Promise.allSettled([loadAsync({ ...FONT_FILES, ...ICON_FONT }), restoreLanguage()]),
  ]);
  return sessions;
}

export function App(): ReactElement {
  const [sessions, setSessions] = useState<SessionManager | null>(null);

  useEffect(() => {
    const started = start();
    void started.then(setSessions).then(SplashScreen.hide);
    return () => void started.then(({ stop }) => stop());
  }, []);

  return <SafeAreaProvider>{sessions && <Session sessions={sessions} />}</SafeAreaProvider>;
}

function Session({ sessions }: { sessions: SessionManager }): ReactElement {
  const runtime = useSyncExternalStore(sessions.subscribe, sessions.current);

  useEffect(() => watchResume(() => runtime.store.dispatch(appResumed())), [runtime]);

  return (
    <Providers key={runtime.id} runtime={runtime}>
      <Navigator />
    </Providers>
  );
}
