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

  // As the keyboard opens, the browser chases the caret by scrolling the boxes that clip the sheet,
  // and leaves them scrolled once the sheet has made room by itself.
  useEffect(() => {
    const unscroll = ({ target }: Event) => {
      if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') {
        target.scrollTop = 0;
      }
    };
    document.addEventListener('scroll', unscroll, true);
    return () => document.removeEventListener('scroll', unscroll, true);
  }, []);
}
