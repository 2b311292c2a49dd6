/** A picture from the camera or the picker, which browsers hand over as a data or blob URL. */
export async function filePart(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}
