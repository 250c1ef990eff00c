import { progressionsTable } from '../storage/progressions';
import { recordingsTable } from '../storage/recordings';
import { LAUNCH_STORE_NAME } from '../storage/storage';
import { tracksTable } from '../storage/tracks';
import { ownPatternsTable } from '../storage/warm-ups';

const MESSAGE_BY_STORE_NAME: Record<string, string | undefined> = {
  [LAUNCH_STORE_NAME]:
    'Your settings were damaged and have been reset. Please check them in Settings.',
  [recordingsTable.name]:
    'Your list of takes was damaged. The takes are safe, and are listed again by date.',
  [tracksTable.name]:
    'Your list of tracks was damaged. The tracks are safe, but need their names again.',
  [progressionsTable.name]: 'Your saved progressions were damaged. Please build them again.',
  [ownPatternsTable.name]: 'Your own warm-up patterns were damaged. Please type them again.',
};

const HISTORY_MESSAGE = 'Part of your history was damaged, so some practice may be missing.';

/** Says what the user lost with the damaged entry of `storeName`. */
export function getDamageMessage(storeName: string): string {
  return MESSAGE_BY_STORE_NAME[storeName] ?? HISTORY_MESSAGE;
}
