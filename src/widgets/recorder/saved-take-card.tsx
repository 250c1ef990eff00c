import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';

import type { Recording } from '../../core/model/recording';
import type { Playback } from '../../live/playback/playback';
import { usePlayback } from '../../live/playback/use-playback';
import { useRuntime } from '../../live/runtime-context';
import { usePhoneAnnouncement } from '../../ui/announcement';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { openReview } from './open-review';
import { TakePlaybackError, TakePlayButton } from './take-play-button';

export interface TakePlayProps {
  /** Called before a take plays. A tool stops listening here, so that it does not score the take. */
  onPlay?: () => void;
  /** The screen's playback, if it has one, so that two takes cannot play together. */
  playback?: Playback;
}

interface SavedTakeCardProps extends TakePlayProps {
  take: Recording;
  title: string;
  message: string;
  onDismiss: () => void;
}

export function SavedTakeCard(props: SavedTakeCardProps): ReactNode {
  const ownPlayback = usePlayback();
  const { take, title, message, playback = ownPlayback, onPlay, onDismiss } = props;
  const { listening } = useRuntime();
  usePhoneAnnouncement(`${title}. ${message}`);

  // A tool that resumes listening must not hear the take as singing.
  useEffect(
    () => listening.statusStore.subscribe(({ phase }) => phase === 'opening' && playback.unload()),
    [listening, playback],
  );

  return (
    <Column role="alert">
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
