import type { ReactNode } from 'react';

import { Notice } from '../ui/notice';

interface LoadFailureNoticeProps {
  /** What failed to load, such as `Your charts`. */
  subject: string;
  onRetry: () => void;
}

export function LoadFailureNotice({ subject, onRetry }: LoadFailureNoticeProps): ReactNode {
  return (
    <Notice
      severity="error"
      message={`${subject} could not be opened. Nothing has been erased.`}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
