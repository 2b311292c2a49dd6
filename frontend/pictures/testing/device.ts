import { Directory, File, Paths } from 'expo-file-system';

/** Leaves a file in expo-file-system's own stand-in for the cache, as a native library would. */
export function writeToCache(...path: string[]) {
  const file = new File(Paths.cache, ...path);
  file.create({ intermediates: true, overwrite: true });
  return file.uri;
}

export const cachedFiles = (folder = Paths.cache): string[] =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? cachedFiles(entry) : entry.name));

/** Gives a function that names the files put in forms from now on. */
export function watchUploads() {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation().mockClear();
  return () => append.mock.calls.map(([, file]) => (file as unknown as File).name);
}

/** Stands in for expo-image-manipulator. A copy's name tells its size and format. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source: string) {
      let size = '';
      const saveAsync = async ({ format }: { format: string }) => ({
        uri: writeToCache('ImageManipulator', `${Paths.basename(source)}${size}.${format}`),
      });
      return {
        resize: (to: object) => (size = `.${Object.entries(to).flat().join('')}`),
        renderAsync: async () => ({ saveAsync, release() {} }),
        release() {},
      };
    },
  },
};
