import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getScaleMidis } from '../../core/exercises/scale-notes';
import { useRuntime } from '../../live/runtime-context';
import { Card } from '../../ui/card';
import { ChipGroup } from '../../ui/chip-group';
import { LabeledRow } from '../../ui/labeled-row';
import { SplitLayout } from '../../ui/split-layout';
import { Text } from '../../ui/text';
import { ToleranceChips } from '../../widgets/exercise/tolerance-chips';
import { KeyPicker } from '../../widgets/key-picker';
import { useNoteNames } from '../../widgets/use-note-names';
import { ScaleLadder } from './scale-ladder';
import { useScaleSetup } from './use-scale-setup';

const DIRECTION_OPTIONS = [
  { value: 'up', label: 'Up' },
  { value: 'down', label: 'Down' },
] as const;

export function ScaleSetupForm(): ReactNode {
  const { tonePlayer } = useRuntime();
  const { selectKey, updateSetup, ...setup } = useScaleSetup();
  const { formatAbsoluteName } = useNoteNames(setup.key);
  const octaveOptions = setup.availableOctaves.map((octave) => ({
    value: octave,
    label: formatAbsoluteName(getScaleMidis(setup.key, octave, setup.direction)[0]),
  }));
  const fields = (
    <>
      <LabeledRow label="Key">
        <KeyPicker value={setup.key} onChange={selectKey} />
      </LabeledRow>
      <LabeledRow label="Direction">
        <ChipGroup
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={setup.direction}
          onChange={(direction) => updateSetup({ direction })}
        />
      </LabeledRow>
      <LabeledRow label="Start on">
        <ChipGroup
          label="Starting octave"
          options={octaveOptions}
          value={setup.octave}
          onChange={(octave) => updateSetup({ octave })}
        />
      </LabeledRow>
    </>
  );
  return (
    <SplitLayout summary={fields}>
      <Card style={styles.preview}>
        <Text color="textMuted" align="center">
          Listen to each note, then hold it for a second. Tap a step to hear it now.
        </Text>
        <ScaleLadder
          musicalKey={setup.key}
          targetMidis={setup.targetMidis}
          onPressNote={tonePlayer.playTone}
        />
      </Card>
      <ToleranceChips
        value={setup.toleranceCents}
        onChange={(toleranceCents) => updateSetup({ toleranceCents })}
      />
    </SplitLayout>
  );
}

const styles = StyleSheet.create({ preview: { flexGrow: 1, justifyContent: 'space-evenly' } });
