import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';
import { ClockContext } from '../store/hooks';
import type { Runtime } from '../store/host';
import { Toast } from './toast';

interface ProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Everything that a screen expects to find above it. */
export function Providers({ runtime, children }: ProvidersProps): ReactElement {
  return (
    <Provider store={runtime.store}>
      <ClockContext value={runtime.services.clock}>
        <GestureHandlerRootView style={styles.root}>
          <KeyboardProvider>
            <PortalProvider>{children}</PortalProvider>
            <Toast />
          </KeyboardProvider>
        </GestureHandlerRootView>
      </ClockContext>
    </Provider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
