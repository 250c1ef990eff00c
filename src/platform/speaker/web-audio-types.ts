// The subset of Web Audio that both the DOM and react-native-audio-api implement.

export interface AudioBufferLike {
  readonly duration: number;
  readonly sampleRate: number;
  getChannelData(channelIndex: number): Float32Array;
  copyToChannel(samples: Float32Array<ArrayBuffer>, channelIndex: number): void;
}

interface AudioParamLike {
  value: number;
  cancelScheduledValues(cancelTime: number): unknown;
  setTargetAtTime(target: number, startTime: number, timeConstant: number): unknown;
}

export interface AudioNodeLike {
  connect(destination: object): unknown;
}

interface BufferSourceNodeLike extends AudioNodeLike {
  buffer: AudioBufferLike | null;
  readonly playbackRate: AudioParamLike;
  start(when: number, offset: number): void;
  stop(when: number): void;
}

export interface AudioContextLike {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: AudioNodeLike;
  createBuffer(channelCount: number, length: number, sampleRate: number): AudioBufferLike;
  createBufferSource(): BufferSourceNodeLike;
  createGain(): AudioNodeLike & { readonly gain: AudioParamLike };
  createWaveShaper(): AudioNodeLike & { curve: Float32Array | null };
}
