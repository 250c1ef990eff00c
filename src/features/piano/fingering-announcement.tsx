import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { formatSpelling } from '../../core/music/note-names';
import type { ChordNamingOptions } from '../../core/piano/chord-names';
import type { Voicing } from '../../core/piano/voicing';
import { Announcement } from '../../ui/announcement';

interface FingeringAnnouncementProps {
  voicing: Voicing;
  namingOptions: ChordNamingOptions;
}

/** Tells a screen reader what the keyboard marks, which it would otherwise find key by key. */
export function FingeringAnnouncement({
  voicing,
  namingOptions,
}: FingeringAnnouncementProps): ReactNode {
  const isFocused = useIsFocused();
  const message = voicing
    .map(({ spelling, finger }) => `${formatSpelling(spelling, namingOptions)}, finger ${finger}`)
    .join('. ');
  return <Announcement message={isFocused ? message : ''} />;
}
