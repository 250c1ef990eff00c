import type { Dependencies } from './dependencies';
import { createListening, type Listening } from './listening/listening';
import { createPiano, type Piano } from './piano/piano';
import { createRecorder, type Recorder } from './takes/recorder';
import { createTakeLibrary, type TakeLibrary } from './takes/take-library';
import { createTrackLibrary, type TrackLibrary } from './tracks/track-library';

/** The objects that live as long as the app does. */
export interface Runtime extends Dependencies {
  listening: Listening;
  piano: Piano;
  recorder: Recorder;
  takeLibrary: TakeLibrary;
  trackLibrary: TrackLibrary;
}

export function createRuntime(dependencies: Dependencies): Runtime {
  const listening = createListening(dependencies);
  const takeLibrary = createTakeLibrary(dependencies);
  return {
    ...dependencies,
    listening,
    piano: createPiano(dependencies),
    recorder: createRecorder({ ...dependencies, listening, takeLibrary }),
    takeLibrary,
    trackLibrary: createTrackLibrary(dependencies),
  };
}
