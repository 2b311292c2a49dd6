import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 500;

/** For a control that turns into its opposite, which the second of two quick taps would meet. */
export function useDoubleTapGuard(): { justTapped: boolean; noteTap: () => void } {
  const [justTapped, setJustTapped] = useState(false);

  useEffect(() => {
    if (!justTapped) return;
    const timer = setTimeout(() => setJustTapped(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [justTapped]);

  return { justTapped, noteTap: () => setJustTapped(true) };
}
