import { type Alignment, correctAlignment } from './alignment';
import { createDelayFinder } from './delay-finder';
import { createEchoFilter, type FilteredBlock, PARTITION_COUNT } from './echo-filter';
import { type EchoFit, measureEchoFit } from './echo-fit';
import { BLOCK_LENGTH, BLOCK_SEC } from './leak-constants';
import { createReferenceReader, type TrackReference } from './track-reference';

/** Every `timeSec` is the end of the newest block, on the microphone's clock. */
interface EchoModel {
  pushMicrophone: (block: Float32Array) => void;
  /** Returns true if the track was found at a new offset. */
  searchEcho: (timeSec: number, positionSec: number) => boolean;
  /** Returns null until the track has been found. */
  subtractEcho: (timeSec: number, block: Float32Array) => (FilteredBlock & EchoFit) | null;
  adaptFilter: () => void;
  /** Marks the model as correct, so that later searches keep the filter, the gain and the drift. */
  confirmModel: () => void;
  /** Null until the model is confirmed. */
  getConfirmedAlignment: () => Alignment | null;
  resetModel: () => void;
}

/** A new filter starts this long before the direct sound, to fit the ringing that precedes it. */
const PRECURSOR_SEC = 0.002;

/** A confirmed alignment corrects an error of this size by itself. */
const PULL_IN_SEC = 0.0002;

/** What is known about the leak: when the track arrives, how loudly, and through what filter. */
export function createEchoModel(track: TrackReference): EchoModel {
  const finder = createDelayFinder(track);
  const filter = createEchoFilter();
  const readReference = createReferenceReader(track, BLOCK_LENGTH);
  let alignment: Alignment | null = null;
  let confirmed: Alignment | null = null;

  function pushReference(timeSec: number, { offsetSec, gain }: Alignment): void {
    const samples = readReference(timeSec - BLOCK_SEC + offsetSec);
    for (let index = 0; index < BLOCK_LENGTH; index++) samples[index] *= gain;
    filter.pushReference(samples);
  }

  function searchEcho(timeSec: number, positionSec: number): boolean {
    const match = finder.findEcho(positionSec, confirmed && filter.getImpulseResponse());
    if (match === null) return false;
    const offsetSec = match.trackSec - timeSec;
    const found = confirmed
      ? { ...confirmed, offsetSec }
      : { offsetSec: offsetSec + PRECURSOR_SEC, drift: 0, gain: match.gain };
    const toleranceSec = confirmed ? PULL_IN_SEC : PRECURSOR_SEC;
    if (alignment && Math.abs(found.offsetSec - alignment.offsetSec) < toleranceSec) return false;

    alignment = found;
    if (!confirmed) filter.resetWeights();
    // Replaces the earlier blocks that the filter still holds.
    for (let age = PARTITION_COUNT; age > 0; age--) pushReference(timeSec - age * BLOCK_SEC, found);
    return true;
  }

  return {
    pushMicrophone: finder.pushMicrophone,
    searchEcho,
    subtractEcho(timeSec, block) {
      if (alignment === null) return null;
      pushReference(timeSec, alignment);
      const filtered = filter.subtractEcho(block);
      const fit = measureEchoFit(filtered);
      if (confirmed) alignment = correctAlignment(alignment, fit);
      return { ...filtered, ...fit };
    },
    adaptFilter: filter.adaptWeights,
    confirmModel() {
      confirmed = alignment;
    },
    getConfirmedAlignment: () => confirmed,
    resetModel() {
      alignment = null;
      confirmed = null;
    },
  };
}
