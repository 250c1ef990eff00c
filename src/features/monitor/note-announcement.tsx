import { type ReactNode, useEffect, useState } from 'react';

import { formatNote } from '../../core/music/note-names';
import { classifyIntonation, getCentsOffset, IN_TUNE_CENTS } from '../../core/music/tuning';
import { useSettings } from '../../live/storage/use-settings';
import { Announcement } from '../../ui/announcement';
import { INTONATION_LABELS } from '../../widgets/live-readout/live-intonation';
import { useLivePitch } from '../../widgets/live-readout/use-live-pitch';

const DEBOUNCE_MS = 700;

/** Tells a screen reader the note once it is steady, since speech cannot follow the readout. */
export function NoteAnnouncement(): ReactNode {
  const { naming } = useSettings();
  const [message, setMessage] = useState('');
  const reading = useLivePitch(({ centerMidi, noteMidi }) => {
    const intonation = classifyIntonation(getCentsOffset(centerMidi, noteMidi), IN_TUNE_CENTS);
    return `${formatNote(noteMidi, { naming })}, ${INTONATION_LABELS[intonation].toLowerCase()}`;
  });

  useEffect(() => {
    const timer = setTimeout(() => setMessage(reading ?? ''), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [reading]);

  return <Announcement message={message} />;
}
