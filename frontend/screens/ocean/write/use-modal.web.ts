import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** Keeps the keyboard's focus in the sheet, gives it back afterwards, and lets Escape dismiss. */
export function useModal(root: RefObject<View | null>, dismiss: () => void): void {
  useEffect(() => {
    const app = (root.current as unknown as HTMLElement).previousElementSibling;
    const opener = document.activeElement as HTMLElement | null;
    app?.setAttribute('inert', '');
    return () => {
      app?.removeAttribute('inert');
      opener?.focus({ preventScroll: true });
    };
  }, [root]);

  useEffect(() => {
    const onKeyDown = (event: KeyboardEvent) => {
      if (event.key === 'Escape' && !event.isComposing) dismiss();
    };
    // Text inputs stop key events from bubbling.
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [dismiss]);
}
