import type { Dependencies } from './dependencies';
import { createListening, type Listening } from './listening/listening';
import { createPiano, type Piano } from './piano/piano';
import { createPremium, type Premium } from './premium/premium';
import { createRecorder, type Recorder } from './takes/recorder';
import { createTakeLibrary, type TakeLibrary } from './takes/take-library';
import { createTonePlayer, type TonePlayer } from './tones/tone-player';
import { createTrackLibrary, type TrackLibrary } from './tracks/track-library';

/** The objects that live as long as the app does. */
export interface Runtime extends Dependencies {
  listening: Listening;
  piano: Piano;
  premium: Premium;
  recorder: Recorder;
  takeLibrary: TakeLibrary;
  tonePlayer: TonePlayer;
  trackLibrary: TrackLibrary;
}

export function createRuntime(dependencies: Dependencies): Runtime {
  const listening = createListening(dependencies);
  const takeLibrary = createTakeLibrary({ ...dependencies, listening });
  const tonePlayer = createTonePlayer(dependencies);
  return {
    ...dependencies,
    listening,
    piano: createPiano(dependencies),
    premium: createPremium(dependencies),
    recorder: createRecorder({ ...dependencies, listening, takeLibrary, tonePlayer }),
    takeLibrary,
    tonePlayer,
    trackLibrary: createTrackLibrary(dependencies),
  };
}
