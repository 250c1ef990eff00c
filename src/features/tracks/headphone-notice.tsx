import { useState, type ReactNode } from 'react';

import {
  type LeakCancelling,
  type LeakCancellingOptions,
  type UnavailableReason,
  useLeakCancelling,
} from '../../live/leak/use-leak-cancelling';
import { Notice } from '../../ui/notice';

const MESSAGES: Record<UnavailableReason | LeakCancelling['status'], string | null> = {
  idle: 'Without headphones the track may leak into the microphone.',
  detecting: 'Checking whether the microphone hears the track.',
  cancelling: 'Filtering out the track. Headphones still work best.',
  'no-leak': null,
  'too-long': 'Headphones are needed: this track is too long to filter out.',
  'no-copy': 'Headphones are needed until this track has been analysed.',
  'read-failed': 'Headphones are needed: this track could not be filtered out.',
  'changed-speed': 'Headphones are needed at this speed.',
};

/** Runs the leak canceller, and says what it is doing or why headphones are needed. */
export function HeadphoneNotice(props: LeakCancellingOptions): ReactNode {
  const outputKind = props.output.kind;
  const { status, unavailableReason, isMuted, confirmHeadphones } = useLeakCancelling(props);
  const [dismissedTopics, setDismissedTopics] = useState<string[]>([]);
  const message = MESSAGES[unavailableReason ?? status];
  if (message === null || (outputKind === 'headphones' && status !== 'cancelling')) return null;

  if (isMuted) {
    const action =
      outputKind === 'loudspeaker'
        ? undefined
        : { label: 'I have them on', onPress: confirmHeadphones };
    return <Notice severity="warning" message={message} action={action} />;
  }

  // A dismissed notice returns with a new output or reason, but not with each change of status.
  const topic = unavailableReason ?? outputKind;
  if (dismissedTopics.includes(topic)) return null;
  return (
    <Notice
      severity={unavailableReason || status === 'idle' ? 'warning' : 'info'}
      message={message}
      onDismiss={() => setDismissedTopics([...dismissedTopics, topic])}
    />
  );
}
