import { copyOverlap, type SampleReader } from '../../core/leak/track-reference';
import { TRACK_COPY_RATE_HZ } from '../../core/tracks/track';

/** Four seconds of the track: opening the file costs more than reading a page. */
const PAGE_LENGTH = 4 * TRACK_COPY_RATE_HZ;

/** Covers a slow disk, and a burst of microphone chunks after a stall. */
const PREFETCH_PAGE_COUNT = 1;

/** 1 MB, however long the track is. */
const MAX_PAGE_COUNT = 8;

interface Page {
  /** Undefined until it has loaded. */
  samples?: Float32Array;
}

interface SampleCache {
  readSamples: SampleReader;
  prefetchSamples: (positionSec: number) => void;
}

interface SampleCacheOptions {
  loadSamples: (startIndex: number, sampleCount: number) => Promise<Float32Array>;
  onError: () => void;
}

/** Gives synchronous reads of a track on disk. Samples that are still loading read as zeros. */
export function createSampleCache({ loadSamples, onError }: SampleCacheOptions): SampleCache {
  // In order of last use.
  const pages = new Map<number, Page>();

  function loadPage(pageIndex: number): Page {
    const page: Page = {};
    loadSamples(pageIndex * PAGE_LENGTH, PAGE_LENGTH).then((samples) => {
      page.samples = samples;
    }, onError);
    return page;
  }

  function getPageSamples(pageIndex: number): Float32Array | undefined {
    const page = pages.get(pageIndex) ?? loadPage(pageIndex);
    pages.delete(pageIndex);
    pages.set(pageIndex, page);
    if (pages.size > MAX_PAGE_COUNT) {
      const [oldestIndex] = pages.keys();
      pages.delete(oldestIndex);
    }
    return page.samples;
  }

  function readSamples(startIndex: number, output: Float32Array): void {
    output.fill(0);
    const firstPage = Math.floor(startIndex / PAGE_LENGTH);
    const lastPage = Math.floor((startIndex + output.length) / PAGE_LENGTH) + PREFETCH_PAGE_COUNT;
    for (let pageIndex = firstPage; pageIndex <= lastPage; pageIndex++) {
      const samples = getPageSamples(pageIndex);
      if (samples) copyOverlap(samples, startIndex - pageIndex * PAGE_LENGTH, output);
    }
  }

  return {
    readSamples,
    prefetchSamples(positionSec) {
      const pageIndex = Math.floor((positionSec * TRACK_COPY_RATE_HZ) / PAGE_LENGTH);
      getPageSamples(pageIndex);
      getPageSamples(pageIndex + 1);
    },
  };
}
