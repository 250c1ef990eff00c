import { router } from 'expo-router';
import FileMusic from 'lucide-react-native/icons/file-music';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { formatTimestamp } from '../../../core/model/dates';
import { useRuntime } from '../../../live/runtime-context';
import { EmptyState } from '../../../ui/empty-state';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { useWindowLayout } from '../../../ui/use-window-layout';
import { PlaybackSeekBar } from '../../../widgets/playback/playback-seek-bar';
import { PlaybackTransport } from '../../../widgets/playback/playback-transport';
import { RecordButton } from '../../../widgets/recorder/record-button';
import { VoiceToolScreen } from '../../../widgets/voice-tool/voice-tool-screen';
import { HeadphoneNotice } from '../headphone-notice';
import { GuideStatus } from './guide-status';
import { LoopSheet } from './loop-sheet';
import { PracticeChips, type PracticeSheet } from './practice-chips';
import { SpeedSheet } from './speed-sheet';
import { TrackGraph } from './track-graph';
import type { TrackProps } from './track-props';
import { TrackReadout } from './track-readout';
import { useGuide } from './use-guide';
import { useLoopControls } from './use-loop-controls';
import { useTrackAnalysis } from './use-track-analysis';
import { useTrackPlayback } from './use-track-playback';
import { useTrackSession } from './use-track-session';

/** The position in a song moves about two points a second. */
const SEEK_BAR_INTERVAL_SEC = 0.25;

export function SingingScreen(props: TrackProps): ReactNode {
  const { track, onUpdateTrack } = props;
  const { clock } = useRuntime().services;
  const { isLandscape, isCompact } = useWindowLayout();
  const isSideBySide = isLandscape && isCompact;
  const playback = useTrackPlayback(track);
  const hasFailed = useStore(playback.store, ({ status }) => status === 'failed');
  const { session, follower, output } = useTrackSession(playback);
  const { peaks, notes, retryAnalysis } = useTrackAnalysis(props);
  const guide = useGuide(track.isGuideOn ? notes : undefined, follower);
  const loopControls = useLoopControls(props, playback);
  const [openSheet, setOpenSheet] = useState<PracticeSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  useEffect(
    () => onUpdateTrack({ openedAt: formatTimestamp(clock.getDate()) }),
    [onUpdateTrack, clock],
  );

  const seekBar = (
    <PlaybackSeekBar
      playback={playback}
      peaks={peaks}
      markSec={loopControls.markSec}
      refreshIntervalSec={SEEK_BAR_INTERVAL_SEC}
      onSeek={loopControls.seekTo}
    />
  );
  const guideStatus = <GuideStatus track={track} notes={notes} retryAnalysis={retryAnalysis} />;
  const chips = (
    <PracticeChips
      {...props}
      playback={playback}
      loopControls={loopControls}
      onOpenSheet={setOpenSheet}
    />
  );
  const footer = (
    <Row justify="center">
      {isSideBySide && !hasFailed && <Column flex={1}>{chips}</Column>}
      <PlaybackTransport
        playback={playback}
        trailing={<RecordButton source={{ sourceTool: 'track', trackId: track.id }} />}
      />
    </Row>
  );

  return (
    <VoiceToolScreen
      session={session}
      tool="track"
      title={track.displayName}
      parentHref="/tracks"
      actions={
        <IconButton
          label="All tracks"
          icon={ListMusic}
          onPress={() => router.dismissTo('/tracks')}
        />
      }
      footer={footer}
    >
      {hasFailed ? (
        <EmptyState
          icon={FileMusic}
          title="This file can't be played"
          message="If it fails again, delete this track and add the file once more."
          action={{ label: 'Try again', onPress: () => void playback.load(track.fileUri) }}
        />
      ) : (
        <Column style={[styles.growing, isSideBySide && styles.sideBySide]}>
          <Column style={isSideBySide && styles.narrowColumn}>
            <TrackReadout guide={guide} />
            {isSideBySide && seekBar}
            {isSideBySide && guideStatus}
          </Column>
          <Column style={isSideBySide ? styles.wideColumn : styles.growing}>
            <TrackGraph guide={guide} playback={playback} />
            {output && (
              <HeadphoneNotice
                follower={follower}
                track={track}
                playback={playback}
                output={output}
              />
            )}
            {!isSideBySide && (
              <>
                {seekBar}
                {chips}
                {guideStatus}
              </>
            )}
          </Column>
        </Column>
      )}
      {openSheet === 'speed' && <SpeedSheet playback={playback} onClose={closeSheet} />}
      {openSheet === 'loop' && track.loop && (
        <LoopSheet {...props} playback={playback} loop={track.loop} onClose={closeSheet} />
      )}
    </VoiceToolScreen>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  narrowColumn: { flex: 2, minWidth: 270 },
  wideColumn: { flex: 3 },
});
