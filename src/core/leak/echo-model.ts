import { type Alignment, correctAlignment } from './alignment';
import { PARTITION_COUNT } from './channel-filter';
import { createDelayFinder, type EchoMatch } from './delay-finder';
import { PRECURSOR_SEC } from './direct-path';
import { createEchoFilter, type FilteredBlock } from './echo-filter';
import { type EchoFit, measureEchoFit } from './echo-fit';
import { BLOCK_LENGTH, BLOCK_SEC } from './leak-constants';
import { createReferenceReader, type TrackReference } from './track-reference';

/** Every `timeSec` is the end of the newest block, on the microphone's clock. */
interface EchoModel {
  pushMicrophone: (block: Float32Array) => void;
  /** Returns true if the track was found at a new offset. `keepsFilter` spares the weights. */
  searchEcho: (timeSec: number, positionSec: number, keepsFilter: boolean) => boolean;
  /** Returns true if a nearby offset proved better, and a new model was started there. */
  improveOffset: (timeSec: number) => boolean;
  /** Returns null until the track has been found. */
  subtractEcho: (timeSec: number, block: Float32Array) => (FilteredBlock & EchoFit) | null;
  adaptFilter: () => void;
  /** Records that the alignment works. From then on it follows changes of volume and drift. */
  confirmModel: () => void;
  /** Null until the model is confirmed. */
  getConfirmedAlignment: () => Alignment | null;
  resetModel: () => void;
}

/** A confirmed alignment corrects an error of this size by itself. */
const PULL_IN_SEC = 0.0002;

/** A long note can fail a right offset, so one that has passed two checks survives a failure. */
const VOTES_PER_FAILED_CHECK = 2;
const MAX_VOTES = 4;

/** What is known about the leak: when the track arrives, how loudly, and through what filter. */
export function createEchoModel(track: TrackReference): EchoModel {
  const finder = createDelayFinder(track);
  const filter = createEchoFilter();
  const readMidBlock = createReferenceReader(track.readMidSamples, BLOCK_LENGTH);
  const readSideBlock = createReferenceReader(track.readSideSamples, BLOCK_LENGTH);
  let alignment: Alignment | null = null;
  let confirmed: Alignment | null = null;
  let offsetVotes = 0;

  function pushReference(timeSec: number, { offsetSec, gain }: Alignment): void {
    const startSec = timeSec - BLOCK_SEC + offsetSec;
    const midSamples = readMidBlock(startSec);
    const sideSamples = readSideBlock(startSec);
    for (let index = 0; index < BLOCK_LENGTH; index++) {
      midSamples[index] *= gain;
      sideSamples[index] *= gain;
    }
    filter.pushReference(midSamples, sideSamples);
  }

  function setAlignment(timeSec: number, next: Alignment): void {
    alignment = next;
    offsetVotes = 0;
    // Replaces the earlier blocks that the filter still holds.
    for (let age = PARTITION_COUNT; age > 0; age--) pushReference(timeSec - age * BLOCK_SEC, next);
  }

  function startModel(timeSec: number, { trackSec, gain }: EchoMatch): void {
    confirmed = null;
    filter.resetWeights();
    setAlignment(timeSec, { offsetSec: trackSec + PRECURSOR_SEC - timeSec, drift: 0, gain });
  }

  function isCurrentOffset(offsetSec: number, toleranceSec: number): boolean {
    return alignment !== null && Math.abs(offsetSec - alignment.offsetSec) < toleranceSec;
  }

  function searchEcho(timeSec: number, positionSec: number, keepsFilter: boolean): boolean {
    const kept = keepsFilter ? confirmed : null;
    const match = finder.findEcho(positionSec, kept && filter.getImpulseResponse());
    if (match === null) return false;
    const offsetSec = match.trackSec - timeSec;
    if (kept) {
      if (isCurrentOffset(offsetSec, PULL_IN_SEC)) return false;
      setAlignment(timeSec, { ...kept, offsetSec });
    } else {
      if (isCurrentOffset(offsetSec + PRECURSOR_SEC, PRECURSOR_SEC / 2)) return false;
      startModel(timeSec, match);
    }
    return true;
  }

  return {
    pushMicrophone: finder.pushMicrophone,
    searchEcho,
    improveOffset(timeSec) {
      const match =
        alignment && finder.findBetterEcho(timeSec + alignment.offsetSec - PRECURSOR_SEC);
      offsetVotes = match
        ? offsetVotes - VOTES_PER_FAILED_CHECK
        : Math.min(offsetVotes + 1, MAX_VOTES);
      if (match === null || offsetVotes >= 0) return false;
      startModel(timeSec, match);
      return true;
    },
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
