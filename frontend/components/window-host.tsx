import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BehindWindows, WindowLayer, type WindowLayerProps } from './window-layer';

type OpenWindow = Omit<WindowLayerProps, 'covered'>;
type OpenWindows = ReadonlyMap<string, OpenWindow>;

const HostContext = createContext<Dispatch<SetStateAction<OpenWindows>>>(() => {
  throw new Error('A window needs a WindowHost above it.');
});

/** Draws every window of the app. Only the newest shows; the others wait under it, unchanged. */
export function WindowHost({ children }: { children: ReactNode }): ReactElement {
  const [windows, setWindows] = useState<OpenWindows>(new Map());
  return (
    <HostContext value={setWindows}>
      <BehindWindows covered={windows.size > 0}>{children}</BehindWindows>
      {[...windows].map(([id, window], index) => (
        <WindowLayer key={id} {...window} covered={index < windows.size - 1} />
      ))}
    </HostContext>
  );
}

/** Hands a window to the host, for as long as the caller is mounted. */
export function useHostedWindow(window: OpenWindow): void {
  const id = useId();
  const setWindows = use(HostContext);

  // Layout effects, so that no frame and no keystroke falls between the caller and the host.
  useLayoutEffect(() => setWindows((all) => new Map(all).set(id, window)));
  useLayoutEffect(
    () => () => setWindows((all) => new Map([...all].filter(([other]) => other !== id))),
    [id, setWindows],
  );
}
