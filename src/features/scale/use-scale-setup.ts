import {
  findFittingOctave,
  getAvailableOctaves,
  getScaleMidis,
} from '../../core/exercises/scale-notes';
import { DEFAULT_RANGE } from '../../core/exercises/target-notes';
import type { ScaleSetup } from '../../core/model/exercise-setups';
import { useDocument } from '../../live/storage/use-document';
import { useSettings } from '../../live/storage/use-settings';
import { scaleSetupDocument } from '../../storage/exercise-setups';
import { useSavedRange } from '../../widgets/exercise/use-saved-range';

interface ResolvedScaleSetup extends ScaleSetup {
  octave: number;
  availableOctaves: number[];
  targetMidis: number[];
  updateSetup: (changes: Partial<ScaleSetup>) => void;
}

/** The remembered set-up. Its octave fits the saved range until the singer chooses one. */
export function useScaleSetup(): ResolvedScaleSetup {
  const [setup, updateSetup] = useDocument(scaleSetupDocument);
  const { a4Hz } = useSettings();
  const range = useSavedRange() ?? DEFAULT_RANGE;
  const availableOctaves = getAvailableOctaves(setup.key.root, a4Hz);
  const octave =
    availableOctaves.find((candidate) => candidate === setup.octave) ??
    findFittingOctave(setup.key.root, availableOctaves, range);
  const targetMidis = getScaleMidis(setup.key, octave, setup.direction);
  return { ...setup, octave, availableOctaves, targetMidis, updateSetup };
}
