import type { SessionProblem } from '../../live/listening/voice-session';
import type { MicrophoneFailure } from '../../ports/microphone';

/** A problem that keeps the microphone from opening, as opposed to one that interrupted it. */
export type AccessProblem = MicrophoneFailure | 'needs-permission';

interface AccessMessage {
  title: string;
  message: string;
}

const ACCESS_MESSAGES: Record<AccessProblem, AccessMessage> = {
  'needs-permission': {
    title: 'Let’s hear you sing',
    message:
      'The app needs the microphone to show which note you are singing. Your voice stays on this device, and nothing is recorded unless you tap Record.',
  },
  'permission-denied': {
    title: 'Microphone access is off',
    message: 'Turn on the microphone for this app in your phone’s settings, then come back here.',
  },
  'not-found': {
    title: 'No microphone found',
    message: 'Connect a microphone or a headset, then try again.',
  },
  busy: {
    title: 'The microphone is busy',
    message: 'Finish your call or close the other app that is using it, then try again.',
  },
};

const BROWSER_PERMISSION_MESSAGE =
  'Select the icon to the left of the address bar, allow the microphone for this site, then try again.';

export const INTERRUPTION_MESSAGES: Record<Exclude<SessionProblem, AccessProblem>, string> = {
  interrupted: 'Paused: a call or another app took the microphone.',
  'device-changed': 'Paused: the microphone was changed or unplugged.',
  background: 'Paused while you were away.',
};

export function isAccessProblem(problem: SessionProblem | null): problem is AccessProblem {
  return problem !== null && problem in ACCESS_MESSAGES;
}

export function getAccessMessage(
  problem: AccessProblem,
  hasSystemSettings: boolean,
): AccessMessage {
  const accessMessage = ACCESS_MESSAGES[problem];
  if (problem !== 'permission-denied' || hasSystemSettings) return accessMessage;
  return { ...accessMessage, message: BROWSER_PERMISSION_MESSAGE };
}
