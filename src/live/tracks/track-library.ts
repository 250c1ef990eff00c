import type { Dependencies } from '../dependencies';

export type TrackLibrary = object;

export function createTrackLibrary(dependencies: Dependencies): TrackLibrary {
  return dependencies;
}
