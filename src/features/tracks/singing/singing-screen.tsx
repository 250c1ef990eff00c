import ListMusic from 'lucide-react-native/icons/list-music';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { formatTimestamp } from '../../../core/model/dates';
import { isTooLongToAnalyze } from '../../../core/tracks/track';
import { useRuntime } from '../../../live/runtime-context';
import { Chip } from '../../../ui/chip';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { useWindowLayout } from '../../../ui/use-window-layout';
import { PlaybackSeekBar } from '../../../widgets/playback/playback-seek-bar';
import { PlaybackTransport } from '../../../widgets/playback/playback-transport';
import { RecordButton } from '../../../widgets/recorder/record-button';
import { VoiceToolScreen } from '../../../widgets/voice-tool/voice-tool-screen';
import { HeadphoneNotice } from '../headphone-notice';
import { GuideStatus } from './guide-status';
import { LoopChip } from './loop-chip';
import { SpeedChip } from './speed-chip';
import { TrackGraph } from './track-graph';
import type { TrackProps } from './track-props';
import { TrackReadout } from './track-readout';
import { showTrackList, UnavailableTrack } from './unavailable-track';
import { useGuide } from './use-guide';
import { useTrackAnalysis } from './use-track-analysis';
import { useTrackPlayback } from './use-track-playback';
import { useTrackSession } from './use-track-session';

export function SingingScreen({ track, onUpdateTrack }: TrackProps): ReactNode {
  const { clock } = useRuntime().services;
  const { isLandscape, isCompact } = useWindowLayout();
  const isSideBySide = isLandscape && isCompact;
  const playback = useTrackPlayback(track);
  const hasFailed = useStore(playback.store, ({ status }) => status === 'failed');
  const { session, follower, output } = useTrackSession(playback);
  const { peaks, notes, retryAnalysis } = useTrackAnalysis({ track, onUpdateTrack });
  const guide = useGuide(track.isGuideOn ? notes : undefined, follower);
  const canHaveGuide = !isTooLongToAnalyze(track);

  useEffect(
    () => onUpdateTrack({ openedAt: formatTimestamp(clock.getDate()) }),
    [onUpdateTrack, clock],
  );

  const seekBar = <PlaybackSeekBar playback={playback} peaks={peaks} />;
  const guideStatus = <GuideStatus track={track} notes={notes} retryAnalysis={retryAnalysis} />;
  const chips = (
    <Row canWrap flex={isSideBySide ? 1 : undefined}>
      <LoopChip track={track} onUpdateTrack={onUpdateTrack} playback={playback} />
      <SpeedChip playback={playback} />
      <Chip
        label="Guide line"
        isSelected={track.isGuideOn && canHaveGuide}
        isDisabled={!canHaveGuide}
        onPress={() => onUpdateTrack({ isGuideOn: !track.isGuideOn })}
      />
    </Row>
  );
  const footer = (
    <Row justify="center">
      {isSideBySide && chips}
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
      actions={<IconButton label="All tracks" icon={ListMusic} onPress={showTrackList} />}
      footer={footer}
    >
      {hasFailed ? (
        <UnavailableTrack
          title="This file can't be played"
          message="Delete this track, then add the file again."
        />
      ) : (
        <Column style={[styles.growing, isSideBySide && styles.sideBySide]}>
          <Column flex={isSideBySide ? 2 : undefined} justify="center">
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
    </VoiceToolScreen>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  wideColumn: { flex: 3 },
});
