import { useEffect, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';

/** Makes Android's back button dismiss the sheet instead of leaving the app. */
export function useModal(_root: RefObject<View | null>, dismiss: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [dismiss]);
}
