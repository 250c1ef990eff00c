import AudioLines from 'lucide-react-native/icons/audio-lines';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Recording } from '../../core/model/recording';
import { filterTakes, sortNewestFirst } from '../../core/takes/take-search';
import { formatCount } from '../../core/text/quantities';
import type { Playback } from '../../live/playback/playback';
import { Announcement } from '../../ui/announcement';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { TakeNotices } from '../../widgets/recorder/take-notices';
import type { OpenTakeDialog } from './take-dialog';
import { TakeRow } from './take-row';

interface TakeListProps {
  takes: readonly Recording[];
  playback: Playback;
  openDialog: OpenTakeDialog;
}

export function TakeList({ takes, ...rowProps }: TakeListProps): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sortedTakes = useMemo(() => sortNewestFirst(takes), [takes]);
  const matches = useMemo(
    () => filterTakes(sortedTakes, deferredQuery),
    [sortedTakes, deferredQuery],
  );
  const hasTakes = takes.length > 0;

  // The header scrolls with the rows, since with large text it can fill the screen.
  const header = (
    <Column>
      <TakeNotices playback={rowProps.playback} />
      {hasTakes && (
        <TextField
          label="Search takes"
          placeholder={`Search ${formatCount(takes.length, 'take')}`}
          isLabelHidden
          role="searchbox"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      )}
    </Column>
  );

  const emptyState = hasTakes ? (
    <EmptyState
      icon={Search}
      title="No take has that name"
      message="Check the spelling, or try fewer letters."
    />
  ) : (
    <EmptyState
      icon={AudioLines}
      title="No takes yet — tap record"
      message="Sing anything, then listen back and see which notes were in tune."
    />
  );

  return (
    <>
      <Announcement message={query === '' ? '' : `${formatCount(matches.length, 'take')} found`} />
      <FlatList
        data={matches}
        keyExtractor={(take) => take.id}
        renderItem={({ item }) => <TakeRow take={item} {...rowProps} />}
        windowSize={3}
        // Android's default detaches the header off screen, which takes the focus from its field.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: SPACING.sm } });
