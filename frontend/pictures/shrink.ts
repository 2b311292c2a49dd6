import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

/** Writes a copy as a JPEG whose longer side is at most `side`. This is what converts HEIC. */
export async function shrink({ uri, width, height }: Picture, side: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > side) {
    context.resize(width > height ? { width: side } : { height: side });
  }
  const image = await context.renderAsync();
  const copy = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  image.release();
  context.release();
  return copy.uri;
}
