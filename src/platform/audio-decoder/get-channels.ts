interface DecodedBuffer {
  numberOfChannels: number;
  getChannelData(channelIndex: number): Float32Array;
}

export function getChannels(buffer: DecodedBuffer): Float32Array[] {
  return Array.from({ length: buffer.numberOfChannels }, (_, index) =>
    buffer.getChannelData(index),
  );
}
