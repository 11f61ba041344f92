// Held at 1.5, which ships no types: 1.6 crashes on load under Node 20.
declare module 'fs-native-extensions' {
  export function tryLock(fd: number): boolean;
}
