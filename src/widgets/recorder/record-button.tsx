import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import type { TakeSource } from '../../live/takes/recorder';
import { IconButton } from '../../ui/icon-button';
import { useRecordToggle } from './use-record-toggle';

export function RecordButton({ source }: { source: TakeSource }): ReactNode {
  const { isRecording, toggleRecording } = useRecordToggle(source);
  return isRecording ? (
    <IconButton label="Stop recording" icon={Square} variant="danger" onPress={toggleRecording} />
  ) : (
    <IconButton label="Record" icon={CircleDot} color="record" onPress={toggleRecording} />
  );
}
