// Pinned to a release without types: the later ones crash Node 20.
declare module 'fs-native-extensions' {
  export function tryLock(fd: number): boolean;
}
