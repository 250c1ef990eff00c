import type { ReactNode } from 'react';

import { isTooLongToAnalyze } from '../../../core/tracks/track';
import type { Playback } from '../../../live/playback/playback';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { useWindowLayout } from '../../../ui/use-window-layout';
import { LoopChip } from './loop-chip';
import { useSpeedPercent } from './speed-sheet';
import type { TrackProps } from './track-props';
import type { LoopControls } from './use-loop-controls';

export type PracticeSheet = 'loop' | 'speed';

interface PracticeChipsProps extends TrackProps {
  playback: Playback;
  loopControls: LoopControls;
  /** The screen owns the sheets, because rotation remounts the chips. */
  onOpenSheet: (sheet: PracticeSheet) => void;
}

/** A low window has room for only one row, so its labels are short. */
export function PracticeChips(props: PracticeChipsProps): ReactNode {
  const { track, onUpdateTrack, playback, loopControls, onOpenSheet } = props;
  const speedText = `${useSpeedPercent(playback)}%`;
  const { isCompact } = useWindowLayout();
  const canHaveGuide = !isTooLongToAnalyze(track);
  return (
    <Row canWrap>
      <LoopChip track={track} loopControls={loopControls} onOpenSheet={() => onOpenSheet('loop')} />
      <Chip
        label={isCompact ? speedText : `Speed ${speedText}`}
        accessibleLabel={`Speed ${speedText}`}
        onPress={() => onOpenSheet('speed')}
      />
      <Chip
        label={isCompact ? 'Guide' : 'Guide line'}
        accessibleLabel="Guide line"
        isSelected={track.isGuideOn && canHaveGuide}
        isDisabled={!canHaveGuide}
        onPress={() => onUpdateTrack({ isGuideOn: !track.isGuideOn })}
      />
    </Row>
  );
}
