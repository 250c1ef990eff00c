/** `unknown`: a browser, or a Bluetooth or USB device, which can be either. */
export type AudioOutput = 'loudspeaker' | 'headphones' | 'unknown';

/** A new object for each change of device, so a finding about one device is not used for the next. */
export interface OutputDevice {
  kind: AudioOutput;
}

export interface OutputListener {
  /** Called with the current output, and then at each change of device, even to the same kind. */
  onOutput(device: OutputDevice): void;
  /** Called when an external output device is disconnected. */
  onDisconnect(): void;
}

export interface AudioRoute {
  /** Returns a function that unsubscribes. */
  subscribeToOutput(listener: OutputListener): () => void;
}
