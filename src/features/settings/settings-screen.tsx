import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MAX_A4_HZ, MIN_A4_HZ, type Settings } from '../../core/model/settings';
import type { NoteNaming } from '../../core/music/note-names';
import { useRuntime } from '../../live/runtime-context';
import { useSettings } from '../../live/storage/use-settings';
import { Card } from '../../ui/card';
import { ChipGroup, type ChipOption } from '../../ui/chip-group';
import { ListRow } from '../../ui/list-row';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { OutputDelayCard } from '../../widgets/output-delay/output-delay-card';
import { StackScreen } from '../../widgets/stack-screen';
import { AboutCards } from './about-cards';
import { SensitivityCard } from './sensitivity-card';

const NAMING_OPTIONS: ChipOption<NoteNaming>[] = [
  { value: 'letters', label: 'C D E' },
  { value: 'fixed-do', label: 'Do Re Mi' },
  { value: 'movable-do', label: 'Movable do' },
];

const NAMING_DESCRIPTIONS: Record<NoteNaming, string> = {
  letters: 'Notes are named by letter. Middle C is C4.',
  'fixed-do': 'Do is always C, whatever the key.',
  'movable-do': 'Do is the first note of the key. Tools without a key show letters.',
};

const THEME_OPTIONS: ChipOption<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactNode {
  const { settings } = useRuntime().storage;
  const { a4Hz, naming, theme, isPremium } = useSettings();
  return (
    <StackScreen title="Settings">
      <Card>
        <Stepper
          label="Tuning (A4)"
          value={a4Hz}
          valueText={`${a4Hz} Hz`}
          min={MIN_A4_HZ}
          max={MAX_A4_HZ}
          step={1}
          onChange={(value) => settings.update({ a4Hz: value })}
        />
        <Text variant="caption" color="textMuted">
          The reference pitch for note names, tones and the piano. The standard is 440&nbsp;Hz.
        </Text>
      </Card>
      <Card title="Note names">
        <ChipGroup
          label="Note names"
          options={NAMING_OPTIONS}
          value={naming}
          onChange={(value) => settings.update({ naming: value })}
        />
        <Text variant="caption" color="textMuted">
          {NAMING_DESCRIPTIONS[naming]}
        </Text>
      </Card>
      <SensitivityCard />
      <OutputDelayCard />
      <Card title="Theme">
        <ChipGroup
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(value) => settings.update({ theme: value })}
        />
      </Card>
      <ListRow
        title="Premium"
        subtitle={isPremium ? 'Unlocked' : 'Longer takes, export, charts and no ads'}
        onPress={() => router.push('/premium')}
      />
      <AboutCards />
    </StackScreen>
  );
}
