import { Dimensions } from 'react-native';
import type { Picture } from './shrink';

/**
 * expo-camera turns a shot by gravity while the app and its oval stay as they are, so a member who
 * lies on their side would be stored sideways. It doesn't say which way it turned the shot.
 */
export function isSideways(shot: Picture): boolean {
  const screen = Dimensions.get('screen');
  return shot.width > shot.height && screen.width < screen.height;
}
