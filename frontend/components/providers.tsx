import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from '../store/hooks';
import type { Runtime } from '../store/session/manager';
import { InputRoot } from './input-root';
import { Toast } from './toast';
import { WindowHost } from './window-host';

interface ProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Everything that a screen expects to find above it. */
export function Providers({ runtime, children }: ProvidersProps): ReactElement {
  return (
    <Provider store={runtime.store}>
      <ServicesContext value={runtime.services}>
        <InputRoot style={styles.root}>
          <WindowHost>
            <PortalProvider>{children}</PortalProvider>
          </WindowHost>
          <Toast />
        </InputRoot>
      </ServicesContext>
    </Provider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
