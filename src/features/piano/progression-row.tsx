import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactNode } from 'react';

import { getProgressionKey, type Progression } from '../../core/model/progression';
import { formatChordSymbols, formatNumeral } from '../../core/piano/chord-names';
import { useSettings } from '../../live/storage/use-settings';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';

const MAX_LISTED_CHORD_COUNT = 12;

interface ProgressionRowProps {
  progression: Progression;
  hasNumerals?: boolean;
  playingId: string | null;
  onPlayingIdChange: (id: string | null) => void;
}

export function ProgressionRow({
  progression,
  hasNumerals = false,
  playingId,
  onPlayingIdChange,
}: ProgressionRowProps): ReactNode {
  const { naming } = useSettings();
  const { id, name, chords } = progression;
  const isPlaying = id === playingId;
  const listedChords = chords.slice(0, MAX_LISTED_CHORD_COUNT);
  const ellipsis = chords.length > listedChords.length ? '…' : '';
  const numerals = listedChords.map(formatNumeral).join(' – ') + ellipsis;
  const symbols =
    formatChordSymbols(listedChords, { key: getProgressionKey(progression), naming }) + ellipsis;
  return (
    <ListRow
      title={name}
      subtitle={hasNumerals ? `${symbols}\n${numerals}` : symbols}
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
