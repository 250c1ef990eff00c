import type { Progression } from '../../core/model/progression';
import type { PlaybackOverrides } from '../../core/piano/playback-overrides';
import { useRuntime } from '../../live/runtime-context';
import { pianoSetupDocument } from '../../storage/piano-setup';

interface OverrideActions {
  /** A change to a built-in progression's key also changes the current key. */
  updateOverrides: (progression: Progression, changes: PlaybackOverrides) => void;
  clearOverrides: (progressionId: string) => void;
}

export function usePlaybackOverrides(): OverrideActions {
  const setup = useRuntime().storage.getDocument(pianoSetupDocument);
  return {
    updateOverrides({ id, builtIn }, changes) {
      const { key, overridesById } = setup.get();
      setup.update({
        key: builtIn && changes.key ? changes.key : key,
        overridesById: { ...overridesById, [id]: { ...overridesById[id], ...changes } },
      });
    },
    clearOverrides(progressionId) {
      const entries = Object.entries(setup.get().overridesById).filter(
        ([id]) => id !== progressionId,
      );
      setup.update({ overridesById: Object.fromEntries(entries) });
    },
  };
}
