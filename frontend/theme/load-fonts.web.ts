/** On the web a font's file is its address. expo-font would add a polyfill, and not wait in Safari. */
export async function loadFonts(files: Record<string, string>): Promise<void> {
  const faces = Object.entries(files).map(([name, url]) => new FontFace(name, `url("${url}")`));
  faces.forEach((face) => document.fonts.add(face));
  await Promise.all(faces.map((face) => face.load()));
}
