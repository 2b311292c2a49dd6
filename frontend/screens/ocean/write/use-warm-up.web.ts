import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

const PAUSE_MS = 100;

/** On the web a module runs when it is first named. */
const LIBRARIES = [
  () => Animated,
  () => Gesture,
  () => BottomSheet,
  () => import('@bottle/protocol/contact-details').catch(() => undefined),
];

/** Runs the sheet's libraries once the Ocean is drawn, one at a time, so that no tap waits for them all. */
export function useWarmUp(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function runFrom(index: number): void {
      timer = setTimeout(() => {
        LIBRARIES[index]?.();
        if (index + 1 < LIBRARIES.length) runFrom(index + 1);
      }, PAUSE_MS);
    }
    runFrom(0);
    return () => clearTimeout(timer);
  }, []);
}
