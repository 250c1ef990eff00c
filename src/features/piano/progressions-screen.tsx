import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { useProgressionPlayback } from '../../live/piano/use-progression-playback';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Spinner } from '../../ui/spinner';
import { SPACING } from '../../ui/theme';
import { LoadFailureNotice } from '../../widgets/load-failure-notice';
import { StackScreen } from '../../widgets/stack-screen';
import { ProgressionRow } from './progression-row';
import { SoundFailureNotice } from '../../widgets/sound-failure-notice';
import { usePianoSession } from './use-piano-session';
import { useProgressions } from './use-progressions';

export function ProgressionsScreen(): ReactNode {
  const { builtIns, saved, tableState, findProgression } = useProgressions();
  const [playingId, setPlayingId] = useState<string | null>(null);
  useProgressionPlayback(findProgression(playingId), () => setPlayingId(null));
  usePianoSession('progressions', playingId !== null);

  function renderEmptySection(): ReactElement {
    switch (tableState.status) {
      case 'loading':
        return <Spinner label="Loading your progressions" />;
      case 'failed':
        return <LoadFailureNotice subject="Your progressions" onRetry={tableState.retry} />;
      case 'ready':
        return (
          <ListRow
            title="Build your first progression"
            subtitle="Tap New progression, or open one below and duplicate it."
          />
        );
    }
  }

  return (
    <StackScreen
      title="Progressions"
      parentHref="/piano"
      isScrollable={false}
      footer={
        <Button
          label="New progression"
          icon={Plus}
          onPress={() => router.navigate('/progressions/new')}
        />
      }
    >
      <SoundFailureNotice />
      <SectionList
        sections={[
          { key: 'Yours', data: [...saved].reverse() },
          { key: 'Built in', data: builtIns },
        ]}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        renderSectionHeader={({ section }) => <SectionHeader title={section.key} />}
        renderSectionFooter={({ section }) =>
          section.data.length === 0 ? renderEmptySection() : null
        }
        renderItem={({ item }) => (
          <ProgressionRow
            progression={item}
            hasNumerals
            playingId={playingId}
            onPlayingIdChange={setPlayingId}
          />
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
