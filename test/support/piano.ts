import { createPiano } from '../../src/live/piano/piano';
import { openStorage } from '../../src/storage/storage';
import { createFakeServices } from '../stand-ins/fake-services';
import type { PlayedSound } from '../stand-ins/fake-speaker';

export async function createTestPiano() {
  const services = createFakeServices();
  const storage = await openStorage(services.database);
  return { ...services, storage, piano: createPiano({ services, storage }) };
}

/** Returns the MIDI note of each piano sound, from its sample and playback rate. */
export function getPianoMidis(sounds: PlayedSound[]) {
  return sounds.flatMap(({ source, playbackRate }) =>
    typeof source === 'string'
      ? [Math.round(Number(source.replace('piano-', '')) + 12 * Math.log2(playbackRate))]
      : [],
  );
}
