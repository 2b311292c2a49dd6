import * as SplashScreen from 'expo-splash-screen';
import {
  useEffect,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { removeServedPage } from './browser/served-page';
import { webSocketTransport } from './chat/web-socket-transport';
import { ICON_FONT } from './components/icon';
import { Providers } from './components/providers';
import { restoreLanguage } from './i18n/language';
import { forgetAddress, readLaunchAddress } from './navigation/address';
import { prefetchMemberScreens } from './navigation/lazy-screen';
import { Navigator } from './navigation/navigator';
import { CrashScreen } from './screens/crash/crash-screen';
import { readToken } from './storage/token';
import { appResumed } from './store/events';
import { watchResume } from './store/session/connection';
import { startSessions, type SessionManager } from './store/session/manager';
import { FONT_FILES } from './theme/fonts';
import { loadFonts } from './theme/load-fonts';

void SplashScreen.preventAutoHideAsync();

const PATIENCE_MS = 5000;

async function start(): Promise<SessionManager> {
  const onWeb = Platform.OS === 'web';
  const isVisitor = onWeb && !(await readToken().catch(() => null));
  if (onWeb && !isVisitor) prefetchMemberScreens();
  // Welcome has no icons, so a visitor doesn't wait for their font to download.
  const icons = loadFonts(ICON_FONT).catch(console.warn);
  const [sessions] = await Promise.all([
    startSessions({ fetch: (url, init) => fetch(url, init), transport: webSocketTransport }),
    // The app is usable without its fonts, its language or its link, so none of them may stop it.
    Promise.race([
      Promise.allSettled([
        loadFonts(FONT_FILES),
        isVisitor || icons,
        restoreLanguage(),
        readLaunchAddress(),
      ]),
      new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
    ]),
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
  // Before the browser paints, so that no frame shows both or neither.
  useLayoutEffect(removeServedPage, []);

  useEffect(() => watchResume(() => runtime.store.dispatch(appResumed())), [runtime]);

  return (
    <ErrorBoundary
      key={runtime.id}
      onReset={forgetAddress}
      fallbackRender={({ resetErrorBoundary }) => <CrashScreen onRestart={resetErrorBoundary} />}
    >
      <Providers runtime={runtime}>
        <Navigator />
      </Providers>
    </ErrorBoundary>
  );
}
