import { synthesizeVoice, type VoiceSegment } from '../../dev/synthetic-voice';
import { encodeWav } from '../../src/core/sound/wav';
import type { createFakeServices } from '../stand-ins/fake-services';

/** D3, E3, G3 and A3, two seconds each. */
export const PART: VoiceSegment[] = [50, 52, 55, 57].map((midi) => ({ midi, durationSec: 2 }));

/** Sets the file that the user picks next. Whatever its bytes, it decodes as `segments`. */
export function queueTrackFile(
  services: ReturnType<typeof createFakeServices>,
  {
    name = 'Shenandoah.wav',
    bytes = encodeWav(new Float32Array(100), 8000),
    byteCount = bytes.length,
    segments = PART,
  }: { name?: string; bytes?: Uint8Array; byteCount?: number; segments?: VoiceSegment[] } = {},
) {
  services.files.addPickedFile(services.filePicker.queueFile(name, bytes, byteCount), bytes);
  services.audioDecoder.renderChannels = (sampleRate) => [
    synthesizeVoice(segments, { sampleRate }),
  ];
}
