export interface Haptics {
  /** Plays a light vibration. Does nothing on a device that cannot vibrate. */
  signalSuccess(): void;
}
