import piano36 from '../../../assets/piano/piano-36.mp3';
import piano39 from '../../../assets/piano/piano-39.mp3';
import piano42 from '../../../assets/piano/piano-42.mp3';
import piano45 from '../../../assets/piano/piano-45.mp3';
import piano48 from '../../../assets/piano/piano-48.mp3';
import piano51 from '../../../assets/piano/piano-51.mp3';
import piano54 from '../../../assets/piano/piano-54.mp3';
import piano57 from '../../../assets/piano/piano-57.mp3';
import piano60 from '../../../assets/piano/piano-60.mp3';
import piano63 from '../../../assets/piano/piano-63.mp3';
import piano66 from '../../../assets/piano/piano-66.mp3';
import piano69 from '../../../assets/piano/piano-69.mp3';
import piano72 from '../../../assets/piano/piano-72.mp3';
import piano75 from '../../../assets/piano/piano-75.mp3';
import piano78 from '../../../assets/piano/piano-78.mp3';
import piano81 from '../../../assets/piano/piano-81.mp3';
import piano84 from '../../../assets/piano/piano-84.mp3';
import piano87 from '../../../assets/piano/piano-87.mp3';
import piano90 from '../../../assets/piano/piano-90.mp3';
import type { BundledSoundName } from '../../ports/speaker';

/** Metro asset modules. */
export const BUNDLED_SOUNDS: Record<BundledSoundName, number> = {
  'piano-36': piano36,
  'piano-39': piano39,
  'piano-42': piano42,
  'piano-45': piano45,
  'piano-48': piano48,
  'piano-51': piano51,
  'piano-54': piano54,
  'piano-57': piano57,
  'piano-60': piano60,
  'piano-63': piano63,
  'piano-66': piano66,
  'piano-69': piano69,
  'piano-72': piano72,
  'piano-75': piano75,
  'piano-78': piano78,
  'piano-81': piano81,
  'piano-84': piano84,
  'piano-87': piano87,
  'piano-90': piano90,
};
