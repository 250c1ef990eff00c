const PROCESSOR_NAME = 'microphone-capture';

/** About 21 ms, as on a phone. A message costs the main thread more than tracking its pitch. */
const CHUNK_LENGTH = 1024;

// Metro cannot bundle an AudioWorklet module, so its source is loaded from a Blob URL.
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  chunk = new Float32Array(${CHUNK_LENGTH});
  sampleCount = 0;

  process([[samples = []]]) {
    for (let index = 0; index < samples.length; index++) {
      this.chunk[this.sampleCount++] = samples[index];
      if (this.sampleCount === this.chunk.length) {
        this.port.postMessage(this.chunk);
        this.sampleCount = 0;
      }
    }
    return true;
  }
});`;

/** Creates a silent node that mixes its input to mono and posts it to `port` in chunks. */
export async function createCaptureNode(context: AudioContext): Promise<AudioWorkletNode> {
  const moduleUrl = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }));
  try {
    await context.audioWorklet.addModule(moduleUrl);
  } finally {
    URL.revokeObjectURL(moduleUrl);
  }
  return new AudioWorkletNode(context, PROCESSOR_NAME, {
    channelCount: 1,
    channelCountMode: 'explicit',
  });
}
