import { useState, type ReactNode } from 'react';

import type { Track } from '../../core/tracks/track';
import type { Playback } from '../../live/playback/playback';
import type { AudioOutput } from '../../ports/audio-route';
import { Notice } from '../../ui/notice';

const MESSAGES = {
  loudspeaker: 'No headphones are connected, so the track may leak into the microphone.',
  unknown: 'If you are not wearing headphones, the track may leak into the microphone.',
};

interface HeadphoneNoticeProps {
  track: Track;
  playback: Playback;
  output: AudioOutput;
}

export function HeadphoneNotice({ output }: HeadphoneNoticeProps): ReactNode {
  const [dismissedMessage, setDismissedMessage] = useState<string | null>(null);
  const message = output === 'headphones' ? null : MESSAGES[output];
  if (message === null || message === dismissedMessage) return null;
  return (
    <Notice severity="warning" message={message} onDismiss={() => setDismissedMessage(message)} />
  );
}
