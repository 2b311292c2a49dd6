import { File } from 'expo-file-system';

/** Removes a picture from the app's cache, where the camera and the picker leave their copies. */
export function discard(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
