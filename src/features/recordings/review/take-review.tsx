import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Recording } from '../../../core/model/recording';
import { usePlayback } from '../../../live/playback/use-playback';
import { useRuntime } from '../../../live/runtime-context';
import { IconButton } from '../../../ui/icon-button';
import { SplitLayout } from '../../../ui/split-layout';
import { Text } from '../../../ui/text';
import { useWindowLayout } from '../../../ui/use-window-layout';
import { PlaybackSeekBar } from '../../../widgets/playback/playback-seek-bar';
import { TakePlaybackError } from '../../../widgets/recorder/take-play-button';
import { navigateBack, StackScreen } from '../../../widgets/stack-screen';
import { TakeTrackSwitch } from '../../../widgets/take-track-switch';
import { formatTakeDetails } from '../take-details';
import { useTakeActions } from '../use-take-actions';
import { PitchPanel } from './pitch-panel';
import { ReviewTransport } from './review-transport';
import { SingingStats } from './singing-stats';
import { TendencyList } from './tendency-list';
import { useTakeSummary } from './use-take-summary';

export function TakeReview({ take }: { take: Recording }): ReactNode {
  const { clock } = useRuntime().services;
  const { isLandscape, isCompact } = useWindowLayout();
  const hasTallSidebar = isLandscape && !isCompact;
  const playback = usePlayback();
  const hasPlaybackFailed = useStore(playback.store, ({ status }) => status === 'failed');
  const summaryState = useTakeSummary(take);
  const { openDialog, exportTake, feedback } = useTakeActions(playback, () =>
    navigateBack('/recordings'),
  );
  useEffect(() => void playback.load(take.fileUri), [playback, take.fileUri]);

  const summary = summaryState.status === 'ready' ? summaryState.summary : undefined;
  const singing = summary?.singing;
  const hasSidebarContent =
    Boolean(singing) || summaryState.status === 'loading' || hasPlaybackFailed;
  const tendencyList = singing && (
    <TendencyList tendencies={singing.tendencies} playback={playback} />
  );

  return (
    <StackScreen
      title={take.name}
      parentHref="/recordings"
      isWide
      actionCount={2}
      actions={
        <>
          <IconButton label="Export" icon={Share} onPress={() => exportTake(take)} />
          <IconButton
            label="More"
            icon={Ellipsis}
            onPress={() => openDialog({ kind: 'menu', take })}
          />
        </>
      }
      footer={<ReviewTransport playback={playback} />}
    >
      {feedback}
      <SplitLayout
        isStacked={!hasSidebarContent}
        summary={
          <>
            <Text variant="caption" color="textMuted">
              {formatTakeDetails(take, clock.getDate())}
            </Text>
            <TakePlaybackError playback={playback} />
            {singing && <SingingStats singing={singing} />}
            <TakeTrackSwitch take={take} takePeaks={summary?.peaks} playback={playback} />
            {hasTallSidebar && tendencyList}
          </>
        }
      >
        <PitchPanel takeId={take.id} state={summaryState} playback={playback} />
        <PlaybackSeekBar playback={playback} peaks={summary?.peaks} />
      </SplitLayout>
      {!hasTallSidebar && tendencyList}
    </StackScreen>
  );
}
