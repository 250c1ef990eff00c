export type WakeLock = object;
