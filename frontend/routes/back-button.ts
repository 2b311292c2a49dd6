import { BackHandler } from 'react-native';

/** Sends Back to `onBack`, until the returned function is called. */
export function takeBackButton(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
