import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useRuntime } from '../../live/runtime-context';
import { Announcement } from '../../ui/announcement';
import type { Action } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { type AccessProblem, getAccessMessage } from './problem-messages';

interface MicrophoneGateProps {
  problem: AccessProblem;
  onRequestAccess: () => void;
}

/** Shown in place of a voice tool until the microphone can be opened. */
export function MicrophoneGate({ problem, onRequestAccess }: MicrophoneGateProps): ReactNode {
  const { openSystemSettings } = useRuntime().services.microphone;
  const { title, message } = getAccessMessage(problem, openSystemSettings !== null);

  function getAction(): Action {
    if (problem === 'permission-denied' && openSystemSettings !== null) {
      return { label: 'Open settings', onPress: () => void openSystemSettings() };
    }
    if (problem !== 'needs-permission') return { label: 'Try again', onPress: onRequestAccess };
    // Apple's guidelines reserve "Allow" for the system's own prompt.
    const label = Platform.OS === 'web' ? 'Allow microphone' : 'Continue';
    return { label, onPress: onRequestAccess };
  }

  return (
    <>
      <EmptyState
        icon={problem === 'needs-permission' ? Mic : MicOff}
        title={title}
        message={message}
        action={getAction()}
      />
      <Announcement message={title} />
    </>
  );
}
