import { MAX_TRACK_NAME_LENGTH } from './track';

/** Only these are removed, so that `Op.10` and `St.Paul` stay whole. */
const AUDIO_EXTENSIONS = /(\.(aac|aif[cf]?|amr|caf|flac|m4[ab]|mp[34]|og[ag]|opus|wave?|webm))+$/i;

export function deriveTrackName(fileName: string): string {
  const stem = fileName.normalize('NFC').trim().replace(AUDIO_EXTENSIONS, '');
  return [...stem].slice(0, MAX_TRACK_NAME_LENGTH).join('').trim() || 'Untitled track';
}
