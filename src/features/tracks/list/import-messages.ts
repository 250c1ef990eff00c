import { Platform } from 'react-native';

import { MAX_TRACK_MEGABYTES } from '../../../core/tracks/track';
import type { ImportFailure } from '../../../live/tracks/import-track';

const FORMATS =
  Platform.OS === 'ios' ? 'MP3, M4A, WAV, AIFF or FLAC' : 'MP3, M4A (AAC), WAV, FLAC, Ogg or Opus';

export const IMPORT_FAILURE_MESSAGES: Record<ImportFailure, string> = {
  unplayable: `This file can't be played. Choose an ${FORMATS} file.`,
  'too-large': `This file is over ${MAX_TRACK_MEGABYTES} MB. Choose a shorter one, or an MP3 or M4A copy.`,
  'storage-full': 'Not enough storage for this track. Free some space and add it again.',
};
