import type { ComponentProps, ReactNode } from 'react';

import type { MusicalKey } from '../../core/music/keys';
import { getNoteLabel } from '../../core/music/note-names';
import { useSettings } from '../../live/storage/use-settings';
import { NoteText } from '../../ui/note-text';
import { useLivePitch } from './use-live-pitch';

interface LiveNoteProps {
  variant?: ComponentProps<typeof NoteText>['variant'];
  musicalKey?: MusicalKey;
}

/** The name of the note that is being sung. */
export function LiveNote({ variant, musicalKey }: LiveNoteProps): ReactNode {
  const { naming } = useSettings();
  const noteMidi = useLivePitch((pitch) => pitch.noteMidi);
  const note = noteMidi === null ? null : getNoteLabel(noteMidi, { naming, key: musicalKey });
  return <NoteText note={note} variant={variant} />;
}
