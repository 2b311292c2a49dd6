/** The phone's cache folder: the address of each file. */
export const cache = new Set<string>();

/** Stands in for expo-file-system. As a part of a form, a file reads as its address. */
export const fileSystem = {
  File: class {
    uri: string;
    constructor(uri: string) {
      this.uri = uri;
    }
    get exists() {
      return cache.has(this.uri);
    }
    delete() {
      cache.delete(this.uri);
    }
    toString() {
      return this.uri;
    }
  },
};

/** Stands in for expo-image-manipulator. A copy's address tells its size and format. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source: string) {
      let size = '';
      const saveAsync = async ({ format }: { format: string }) => {
        const uri = `${source}${size}.${format}`;
        cache.add(uri);
        return { uri };
      };
      return {
        resize: (to: object) => (size = `.${Object.entries(to).flat().join('')}`),
        renderAsync: async () => ({ saveAsync, release() {} }),
        release() {},
      };
    },
  },
};
