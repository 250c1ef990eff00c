import { useState } from 'react';

import {
  MAX_CHORD_COUNT,
  MAX_PROGRESSION_NAME_LENGTH,
  type ProgressionDraft,
} from '../../../core/model/progression';
import type { ChordRef } from '../../../core/piano/chords';
import { parseName } from '../../../core/text/names';
import { useRuntime } from '../../../live/runtime-context';
import { progressionsTable } from '../../../storage/progressions';
import { usePlaybackOverrides } from '../use-playback-overrides';

export interface DraftChord extends ChordRef {
  /** Stable across reordering, so that a moved row keeps the keyboard focus. Not stored. */
  rowId: number;
}

interface EditorDraft extends ProgressionDraft {
  chords: DraftChord[];
}

interface DraftErrors {
  name?: string;
  chords?: string;
  storage?: string;
}

interface ProgressionDraftState {
  draft: EditorDraft;
  errors: DraftErrors;
  isDirty: boolean;
  isSaved: boolean;
  updateDraft: (changes: Partial<EditorDraft>) => void;
  addChord: (chord: ChordRef) => void;
  saveDraft: () => Promise<DraftErrors>;
}

export function useProgressionDraft(
  initialDraft: ProgressionDraft,
  existingId: string | undefined,
): ProgressionDraftState {
  const { services, storage } = useRuntime();
  const { clearOverrides } = usePlaybackOverrides();
  const [id] = useState(() => existingId ?? services.generateId());
  const [originalDraft] = useState<EditorDraft>({
    ...initialDraft,
    chords: initialDraft.chords.map((chord, rowId) => ({ ...chord, rowId })),
  });
  const [draft, setDraft] = useState(originalDraft);
  const [errors, setErrors] = useState<DraftErrors>({});
  const [isSaved, setIsSaved] = useState(false);

  function updateDraft(changes: Partial<EditorDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
    setErrors({ name: 'name' in changes ? undefined : errors.name });
  }

  function addChord(chord: ChordRef): void {
    if (draft.chords.length >= MAX_CHORD_COUNT) {
      setErrors({ chords: `A progression can have up to ${MAX_CHORD_COUNT} chords.` });
      return;
    }
    const rowId = Math.max(-1, ...draft.chords.map((existing) => existing.rowId)) + 1;
    updateDraft({ chords: [...draft.chords, { ...chord, rowId }] });
  }

  async function writeDraft(): Promise<DraftErrors> {
    const parsedName = parseName(draft.name, MAX_PROGRESSION_NAME_LENGTH);
    const chordsError = draft.chords.length === 0 ? 'Add at least one chord first.' : undefined;
    if (!parsedName.isValid) return { name: parsedName.message, chords: chordsError };
    if (chordsError) return { chords: chordsError };

    const chords = draft.chords.map(({ degree, quality }) => ({ degree, quality }));
    try {
      const table = await storage.loadTable(progressionsTable);
      table.putRow({ ...draft, id, name: parsedName.name, chords, builtIn: false });
      clearOverrides(id);
      await storage.flush();
    } catch {
      return { storage: 'This progression isn’t saved yet. Free some space, then tap Save again.' };
    }
    setIsSaved(true);
    return {};
  }

  async function saveDraft(): Promise<DraftErrors> {
    const saveErrors = await writeDraft();
    setErrors(saveErrors);
    return saveErrors;
  }

  const isDirty = !isSaved && JSON.stringify(draft) !== JSON.stringify(originalDraft);
  return { draft, errors, isDirty, isSaved, updateDraft, addChord, saveDraft };
}
