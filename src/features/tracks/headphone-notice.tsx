import { useState, type ReactNode } from 'react';

import {
  type LeakCancelling,
  type LeakCancellingOptions,
  type UnavailableReason,
  useLeakCancelling,
} from '../../live/leak/use-leak-cancelling';
import type { AudioOutput } from '../../ports/audio-route';
import { Notice } from '../../ui/notice';

const UNAVAILABLE_MESSAGES: Record<UnavailableReason, string> = {
  'too-long': 'Headphones are needed: this track is too long to filter out of the microphone.',
  'no-copy': 'Headphones are needed until this track has been analysed.',
  'changed-speed': 'Headphones are needed at this speed. Filtering works at 100%.',
};

const STATUS_MESSAGES = {
  locking: 'Checking whether the microphone hears the track. Your pitch will show in a moment.',
  cancelling: 'Filtering the track out of the microphone. Headphones still work best.',
  'no-leak': 'The microphone does not hear the track, so there is nothing to filter out.',
};

function getStatusMessage(status: LeakCancelling['status'], output: AudioOutput): string {
  if (status !== 'idle') return STATUS_MESSAGES[status];
  const condition = output === 'loudspeaker' ? 'No headphones:' : 'Without headphones,';
  return `${condition} the track may leak into the microphone. We will filter it out.`;
}

/** Runs the leak canceller, and says what it is doing or why headphones are needed. */
export function HeadphoneNotice(props: LeakCancellingOptions): ReactNode {
  const { output } = props;
  const { status, unavailableReason, isMuted, clearResult } = useLeakCancelling(props);
  // A dismissed notice returns with a new output or reason, but not with each change of status.
  const topic = unavailableReason ?? output;
  const [dismissedTopics, setDismissedTopics] = useState<string[]>([]);
  const message = unavailableReason
    ? UNAVAILABLE_MESSAGES[unavailableReason]
    : getStatusMessage(status, output);

  if (isMuted) {
    const action = { label: 'I have them on', onPress: clearResult };
    return <Notice severity="warning" message={message} action={output === 'loudspeaker' ? undefined : action} />;
  }
  if (dismissedTopics.includes(topic) || (output === 'headphones' && status !== 'cancelling')) return null;
  return (
    <Notice
      severity={unavailableReason || status === 'idle' ? 'warning' : 'info'}
      message={message}
      onDismiss={() => setDismissedTopics([...dismissedTopics, topic])}
    />
  );
}
