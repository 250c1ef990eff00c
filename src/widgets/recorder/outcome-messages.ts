import type { Recording } from '../../core/model/recording';
import { PREMIUM_TAKE_LIMIT_SEC } from '../../core/model/tier-limits';
import { formatClockTime } from '../../core/text/quantities';
import type { TakeEndReason } from '../../live/takes/recorder-state';

/** Says why a saved take ended. Returns null if the user ended it. */
export function getEndMessage(reason: TakeEndReason, { durationSec }: Recording): string | null {
  switch (reason) {
    case 'stopped':
    case 'left':
      return null;
    case 'limit':
      return durationSec < PREMIUM_TAKE_LIMIT_SEC
        ? `Recording stopped at the ${formatClockTime(durationSec)} limit. Premium allows ${PREMIUM_TAKE_LIMIT_SEC / 60} minutes.`
        : `Recording stopped at the ${formatClockTime(durationSec)} limit.`;
    case 'background':
      return 'Recording stopped when you left the app.';
    case 'interrupted':
    case 'busy':
      return 'Recording stopped: a call or another app took the microphone.';
    case 'storage-full':
      return 'Not enough storage to go on. Free some space before the next take.';
    case 'storage-error':
      return 'Recording stopped: the rest could not be written to storage.';
    default:
      return 'Recording stopped: the microphone was changed or unplugged.';
  }
}

/** Says why there is no take. Returns null if the user stopped before any sound arrived. */
export function getFailureMessage(reason: TakeEndReason): string | null {
  switch (reason) {
    case 'stopped':
    case 'left':
    case 'background':
      return null;
    case 'storage-full':
      return 'Not enough storage. Delete some takes or free some space, then record again.';
    case 'storage-error':
      return 'Storage isn’t responding. Restart the app: anything already recorded will be recovered.';
    default:
      return 'Recording couldn’t start. Check the microphone, then try again.';
  }
}
