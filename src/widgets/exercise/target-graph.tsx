import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { classifyAgainstTarget, type Target } from '../../core/exercises/note-attempt';
import type { MusicalKey } from '../../core/music/keys';
import { Column } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { LivePitchGraph } from '../live-pitch-graph';

interface TargetGraphProps {
  /** Null colors the line against the nearest note. */
  target: Target | null;
  isOwnSoundAudible: () => boolean;
  musicalKey?: MusicalKey;
  /** Notices. They float over the graph, so that nothing moves while someone is singing. */
  children?: ReactNode;
}

export function TargetGraph({
  target,
  isOwnSoundAudible,
  musicalKey,
  children,
}: TargetGraphProps): ReactNode {
  return (
    <View style={styles.frame}>
      <LivePitchGraph
        pastSec={5}
        futureSec={1}
        musicalKey={musicalKey}
        isFrameHidden={isOwnSoundAudible}
        targets={
          target ? [{ midi: target.targetMidi, toleranceCents: target.toleranceCents }] : undefined
        }
        classifyPitch={target ? (pitch) => classifyAgainstTarget(pitch, target) : undefined}
      />
      <Column gap="sm" style={styles.overlay}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  overlay: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, right: SPACING.sm },
});
