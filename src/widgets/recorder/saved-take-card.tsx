import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';

import type { Recording } from '../../core/model/recording';
import { usePlayback } from '../../live/playback/use-playback';
import { useRuntime } from '../../live/runtime-context';
import { usePhoneAnnouncement } from '../../ui/announcement';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { openReview } from './open-review';
import { TakePlaybackError, TakePlayButton } from './take-play-button';

interface SavedTakeCardProps {
  take: Recording;
  title: string;
  message: string;
  onPlay?: () => void;
  onDismiss: () => void;
}

export function SavedTakeCard(props: SavedTakeCardProps): ReactNode {
  const { take, title, message, onPlay, onDismiss } = props;
  const { listening } = useRuntime();
  const playback = usePlayback();
  usePhoneAnnouncement(`${title}. ${message}`);

  // A tool that resumes listening must not hear the take as singing.
  useEffect(
    () => listening.statusStore.subscribe(({ phase }) => phase === 'opening' && playback.unload()),
    [listening, playback],
  );

  return (
    <Column role="status">
      <ListRow
        title={title}
        subtitle={message}
        onPress={() => openReview(take)}
        leading={<TakePlayButton take={take} playback={playback} onPlay={onPlay} />}
        trailing={<IconButton label="Dismiss" icon={X} color="textMuted" onPress={onDismiss} />}
      />
      <TakePlaybackError playback={playback} />
    </Column>
  );
}
