import type { ReactNode } from 'react';

import { Notice } from '../../../ui/notice';
import type { PianoLeak } from './use-piano-leak';

export function HeadphoneRequest({ output, status, repeatProbe }: PianoLeak): ReactNode {
  if (output === null || status === 'no-leak') return null;
  if (output === 'unknown' && status === 'leak') {
    return (
      <Notice
        severity="warning"
        message="The microphone hears the piano. Please wear headphones."
        action={{ label: 'I have them on', onPress: repeatProbe }}
      />
    );
  }
  return <Notice message="Please wear headphones, so that the microphone hears only you." />;
}
