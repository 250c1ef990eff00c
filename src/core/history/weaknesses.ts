import { getMean } from '../math/statistics';
import type { NoteOffsets } from '../model/note-offsets';
import { formatNote, type NoteNaming } from '../music/note-names';
import { classifyIntonation, IN_TUNE_CENTS } from '../music/tuning';
import { groupByIntonation, type IntonationGroup, type NoteIntonation } from './note-intonation';

/** The evidence needed to say anything about a note, in recent attempts. */
const MIN_WEIGHT = 6;

/** The mean must be this many standard errors outside the in-tune band, so scatter is no habit. */
const STANDARD_ERROR_COUNT = 2;

/** "Above D4" also describes the notes next to D4, so the group must begin within a whole tone. */
const MAX_BOUNDARY_GAP_SEMITONES = 2;

const MAX_DESCRIPTION_COUNT = 3;
const ROUNDING_CENTS = 5;

export interface NoteAssessment extends NoteIntonation {
  meanCents: number;
}

type Group = IntonationGroup<NoteAssessment>;

/** Assesses the notes that have enough evidence, and omits the others. */
export function assessNotes(offsets: readonly NoteOffsets[]): NoteAssessment[] {
  return offsets.flatMap(({ midi, weight, centsSum, squaredCentsSum }) => {
    if (weight < MIN_WEIGHT) return [];
    const meanCents = centsSum / weight;
    const variance = Math.max(0, squaredCentsSum / weight - meanCents ** 2);
    const marginCents = STANDARD_ERROR_COUNT * Math.sqrt(variance / (weight - 1));
    const intonation = classifyIntonation(meanCents, IN_TUNE_CENTS);
    const isConclusive = classifyIntonation(meanCents, IN_TUNE_CENTS + marginCents) === intonation;
    return isConclusive ? { midi, meanCents, intonation } : [];
  });
}

/** Returns null if every note is in tune. */
export function findWeakestNote(notes: readonly NoteAssessment[]): NoteAssessment | null {
  const weakNotes = notes.filter(({ intonation }) => intonation !== 'in-tune');
  weakNotes.sort((first, second) => Math.abs(second.meanCents) - Math.abs(first.meanCents));
  return weakNotes.at(0) ?? null;
}

function describeLocation(groups: Group[], index: number, naming: NoteNaming): string {
  const formatName = (midi: number): string => formatNote(midi, { naming });
  const { lowMidi, highMidi } = groups[index];
  const belowMidi = index > 0 ? groups[index - 1].highMidi : -Infinity;
  const aboveMidi = groups.at(index + 1)?.lowMidi ?? Infinity;
  if (lowMidi === highMidi) return `On ${formatName(lowMidi)}`;
  if (index === groups.length - 1 && lowMidi - belowMidi <= MAX_BOUNDARY_GAP_SEMITONES) {
    return `Above ${formatName(belowMidi)}`;
  }
  if (index === 0 && aboveMidi - highMidi <= MAX_BOUNDARY_GAP_SEMITONES) {
    return `Below ${formatName(aboveMidi)}`;
  }
  return `From ${formatName(lowMidi)} to ${formatName(highMidi)}`;
}

/** Returns a sentence for each of the worst groups of flat or sharp notes, the worst first. */
export function describeWeaknesses(notes: readonly NoteAssessment[], naming: NoteNaming): string[] {
  const groups = groupByIntonation(notes);
  return groups
    .flatMap((group, index) => {
      if (group.intonation === 'in-tune') return [];
      const exactCents = Math.abs(getMean(group.notes.map(({ meanCents }) => meanCents)));
      const cents = ROUNDING_CENTS * Math.round(exactCents / ROUNDING_CENTS);
      const location = describeLocation(groups, index, naming);
      const text = `${location} you tend to sing about ${cents} cents ${group.intonation}.`;
      return { text, totalCents: cents * group.notes.length };
    })
    .sort((first, second) => second.totalCents - first.totalCents)
    .slice(0, MAX_DESCRIPTION_COUNT)
    .map(({ text }) => text);
}
