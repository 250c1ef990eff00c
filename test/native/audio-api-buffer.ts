/** The native object under react-native-audio-api's AudioBuffer. */
export function createNativeBuffer(channels: Float32Array[], sampleRate: number) {
  const { length } = channels[0];
  return {
    length,
    sampleRate,
    duration: length / sampleRate,
    numberOfChannels: channels.length,
    getChannelData: (channelIndex: number) => channels[channelIndex],
    /** Like the native method, reads from the start of the backing buffer, even for a subarray. */
    copyToChannel(source: Float32Array, channelIndex: number, startIndex: number) {
      const samples = new Float32Array(source.buffer).subarray(0, length - startIndex);
      channels[channelIndex].set(samples, startIndex);
    },
  };
}
