import {
  findFittingOctave,
  getAvailableOctaves,
  getScaleMidis,
} from '../../core/exercises/scale-notes';
import { DEFAULT_RANGE } from '../../core/exercises/target-notes';
import type { ScaleSetup } from '../../core/model/exercise-setups';
import type { MusicalKey } from '../../core/music/keys';
import { useDocument } from '../../live/storage/use-document';
import { useSettings } from '../../live/storage/use-settings';
import { scaleSetupDocument } from '../../storage/exercise-setups';
import { useSavedRange } from '../../widgets/exercise/use-saved-range';

interface ResolvedScaleSetup extends ScaleSetup {
  octave: number;
  availableOctaves: number[];
  targetMidis: number[];
  selectKey: (key: MusicalKey) => void;
  updateSetup: (changes: Partial<ScaleSetup>) => void;
}

/** The remembered set-up. Its octave fits the saved range until the singer chooses one. */
export function useScaleSetup(): ResolvedScaleSetup {
  const [setup, updateSetup] = useDocument(scaleSetupDocument);
  const { a4Hz } = useSettings();
  const savedRange = useSavedRange();
  const availableOctaves = getAvailableOctaves(setup.key.root, a4Hz);
  const octave =
    availableOctaves.find((candidate) => candidate === setup.octave) ??
    findFittingOctave(setup.key.root, availableOctaves, savedRange ?? DEFAULT_RANGE);
  const targetMidis = getScaleMidis(setup.key, octave, setup.direction);

  /** Without a saved range, an octave that the singer chose is the best guide to their voice. */
  function selectKey(key: MusicalKey): void {
    if (savedRange !== null || setup.octave === null) return updateSetup({ key, octave: null });
    const chosenRange = { lowMidi: Math.min(...targetMidis), highMidi: Math.max(...targetMidis) };
    const octaves = getAvailableOctaves(key.root, a4Hz);
    updateSetup({ key, octave: findFittingOctave(key.root, octaves, chosenRange) });
  }

  return { ...setup, octave, availableOctaves, targetMidis, selectKey, updateSetup };
}
