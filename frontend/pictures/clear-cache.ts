import { Paths } from 'expo-file-system';
import { EXPORT_FILE } from '../api/settings';

/** The folders are those of expo-camera, expo-image-picker and expo-image-manipulator. */
const PRIVATE = ['Camera', 'ImagePicker', 'ImageManipulator', EXPORT_FILE];

/** Removes a member's pictures and export from the phone, including what a killed app left. */
export function clearCache(): void {
  try {
    for (const entry of Paths.cache.list()) {
      if (PRIVATE.includes(entry.name)) entry.delete();
    }
  } catch (error) {
    // A disk that refuses must stop neither a start nor a sign-out. The next one tries again.
    console.warn(error);
  }
}
