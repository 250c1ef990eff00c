/** `unknown`: a browser, or a Bluetooth or USB device, which can be either. */
export type AudioOutput = 'loudspeaker' | 'headphones' | 'unknown';

export interface OutputListener {
  /** Called with the current output, and then with each change. */
  onOutput(output: AudioOutput): void;
  /** Called when an external output device is disconnected. */
  onDisconnect(): void;
}

export interface AudioRoute {
  /** Returns a function that unsubscribes. */
  subscribeToOutput(listener: OutputListener): () => void;
}
