// Version 1.5 has no types. 1.6 has, but its native code crashes Node 20.
declare module 'fs-native-extensions' {
  /** False when the file is locked through another descriptor. */
  export function tryLock(descriptor: number): boolean;
}
