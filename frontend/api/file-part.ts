import { File } from 'expo-file-system';

/** A picture from the camera or the picker, as a part for `FormData`. */
export async function filePart(uri: string): Promise<Blob> {
  return new File(uri);
}
