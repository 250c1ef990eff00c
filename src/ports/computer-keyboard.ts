export interface ComputerKeyEvent {
  /** The physical key, such as `KeyZ`, whatever the keyboard's language. */
  code: string;
  isDown: boolean;
}

export interface ComputerKeyboard {
  /** False on a phone, where React Native delivers no hardware key events. */
  isSupported: boolean;
  /**
   * Omits auto-repeat, shortcuts and keys typed in a dialog. Every press is followed by a release,
   * at the latest when the returned function unsubscribes.
   */
  subscribeToKeys(listener: (event: ComputerKeyEvent) => void): () => void;
}
