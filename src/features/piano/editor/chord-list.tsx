import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  formatChordName,
  formatQuality,
  type ChordNamingOptions,
} from '../../../core/piano/chord-names';
import { CHORD_QUALITIES, type ChordRef } from '../../../core/piano/chords';
import { Announcement } from '../../../ui/announcement';
import { ChipGroup } from '../../../ui/chip-group';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { ChordRow } from './chord-row';
import type { DraftChord } from './use-progression-draft';

const QUALITY_OPTIONS = CHORD_QUALITIES.map((value) => ({ value, label: formatQuality(value) }));

interface ChordListProps {
  chords: DraftChord[];
  playingIndex: number | null;
  namingOptions: ChordNamingOptions;
  onChange: (chords: DraftChord[]) => void;
  onPlayChord: (chord: ChordRef) => void;
}

export function ChordList({
  chords,
  playingIndex,
  namingOptions,
  onChange,
  onPlayChord,
}: ChordListProps): ReactNode {
  const [openRowId, setOpenRowId] = useState<number | null>(null);
  const [announcement, setAnnouncement] = useState('');
  const openChord = chords.find((chord) => chord.rowId === openRowId);

  function moveChord(index: number, rowOffset: number): void {
    const reordered = chords.filter((chord) => chord !== chords[index]);
    reordered.splice(Math.max(0, index + rowOffset), 0, chords[index]);
    onChange(reordered);
    const position = `${reordered.indexOf(chords[index]) + 1} of ${chords.length}`;
    setAnnouncement(`${formatChordName(chords[index], namingOptions)} is now chord ${position}`);
  }

  function removeChord(chord: DraftChord): void {
    onChange(chords.filter((other) => other !== chord));
    setAnnouncement(`Removed ${formatChordName(chord, namingOptions)}, ${chords.length - 1} left`);
  }

  function replaceChord(replacement: DraftChord): void {
    onPlayChord(replacement);
    onChange(chords.map((chord) => (chord.rowId === replacement.rowId ? replacement : chord)));
  }

  return (
    <View>
      <Announcement message={announcement} />
      {chords.length === 0 && (
        <Text color="textMuted">Tap chords in the order you want to play them.</Text>
      )}
      {chords.map((chord, index) => (
        <ChordRow
          key={chord.rowId}
          chord={chord}
          index={index}
          isPlaying={index === playingIndex}
          isLast={index === chords.length - 1}
          namingOptions={namingOptions}
          onOpen={() => {
            onPlayChord(chord);
            setOpenRowId(chord.rowId);
          }}
          onMove={(rowOffset) => moveChord(index, rowOffset)}
          onRemove={() => removeChord(chord)}
        />
      ))}
      {openChord && (
        <Sheet title={formatChordName(openChord, namingOptions)} onClose={() => setOpenRowId(null)}>
          <ChipGroup
            label="Kind of chord"
            options={QUALITY_OPTIONS}
            value={openChord.quality}
            onChange={(quality) => replaceChord({ ...openChord, quality })}
          />
        </Sheet>
      )}
    </View>
  );
}
