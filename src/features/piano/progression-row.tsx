import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactNode } from 'react';

import { getProgressionKey, type Progression } from '../../core/model/progression';
import { formatChordSymbols } from '../../core/piano/chord-names';
import { useSettings } from '../../live/storage/use-settings';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';

interface ProgressionRowProps {
  progression: Progression;
  playingId: string | null;
  onPlayingIdChange: (id: string | null) => void;
}

export function ProgressionRow({
  progression,
  playingId,
  onPlayingIdChange,
}: ProgressionRowProps): ReactNode {
  const { naming } = useSettings();
  const { id, name, chords } = progression;
  const isPlaying = id === playingId;
  return (
    <ListRow
      title={name}
      subtitle={formatChordSymbols(chords, { key: getProgressionKey(progression), naming })}
      onPress={() => router.navigate(`/progressions/${id}`)}
      trailing={
        <IconButton
          label={`${isPlaying ? 'Stop' : 'Play'} ${name}`}
          icon={isPlaying ? CircleStop : CirclePlay}
          color="accent"
          onPress={() => onPlayingIdChange(isPlaying ? null : id)}
        />
      }
    />
  );
}
