import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Playback } from '../../../live/playback/playback';
import { IconButton } from '../../../ui/icon-button';
import { PlaybackTransport } from '../../../widgets/playback/playback-transport';

export function ReviewTransport({ playback }: { playback: Playback }): ReactNode {
  const { loop, durationSec } = useStore(playback.store);
  const toggleLoop = (): void =>
    playback.setLoop(loop ? null : { startSec: 0, endSec: durationSec });
  return (
    <PlaybackTransport
      playback={playback}
      trailing={
        <IconButton label="Repeat" icon={Repeat} isSelected={loop !== null} onPress={toggleLoop} />
      }
    />
  );
}
