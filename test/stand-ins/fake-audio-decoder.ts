export function createFakeAudioDecoder() {
  const decoder = {
    decodedUrls: [] as string[],
    /** Replace this to set the decoded channels. If it throws, decoding fails. */
    renderChannels: (rateHz: number): Float32Array[] => [new Float32Array(rateHz)],
    async decodeFile(url: string, rateHz: number) {
      decoder.decodedUrls.push(url);
      return decoder.renderChannels(rateHz);
    },
  };
  return decoder;
}
