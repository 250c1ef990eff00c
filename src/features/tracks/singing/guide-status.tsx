import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { isTooLongToAnalyze, MAX_ANALYZED_MINUTES, type Track } from '../../../core/tracks/track';
import { useRuntime } from '../../../live/runtime-context';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { ProgressBar } from '../../../ui/progress-bar';
import { Text } from '../../../ui/text';
import type { TrackAnalysis } from './use-track-analysis';

const MESSAGES = {
  'too-long': `This track is over ${MAX_ANALYZED_MINUTES} minutes long, so it has no waveform or guide line.`,
  'storage-full': 'Not enough storage for the guide line. Free some space first.',
  killed: 'The app closed while preparing the guide line. If it does so again, add a shorter file.',
  undecodable: 'This file plays, but gives no waveform or guide line. Add an MP3 copy to get them.',
  'no-melody':
    'This track has no melody to follow. The guide line needs one clear voice or instrument.',
  analyzing: 'Finding the melody. You can play and sing meanwhile.',
};

function StatusText({ status }: { status: keyof typeof MESSAGES }): ReactNode {
  return (
    <Text role="status" variant="caption" color="textMuted">
      {MESSAGES[status]}
    </Text>
  );
}

/** Says why there is no waveform or guide line. */
export function GuideStatus({
  track,
  notes,
  retryAnalysis,
}: { track: Track } & TrackAnalysis): ReactNode {
  const job = useStore(useRuntime().trackLibrary.analyzer.store, (state) =>
    state.trackId === track.id ? state : null,
  );
  if (isTooLongToAnalyze(track)) return <StatusText status="too-long" />;
  if (job?.failure === 'undecodable') return <StatusText status={job.failure} />;
  if (job?.failure) {
    const action = { label: 'Try again', onPress: retryAnalysis };
    return <Notice message={MESSAGES[job.failure]} action={action} />;
  }
  if (track.analysis === 'done') {
    return track.isGuideOn && notes?.length === 0 ? <StatusText status="no-melody" /> : null;
  }
  return (
    <Column gap="xs">
      <StatusText status="analyzing" />
      <ProgressBar label="Finding the melody" fraction={job?.progress ?? 0} />
    </Column>
  );
}
