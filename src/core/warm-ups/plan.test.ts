import fc from 'fast-check';

import { MAX_DEGREE, MAX_NOTES_PER_MINUTE, MIN_NOTES_PER_MINUTE } from '../model/warm-up';
import { getEndSec } from '../sound/timed-notes';
import { parsePattern } from './pattern-text';
import { getRangeAround, getTotalDurationSec, type PlanPart, planProgram } from './plan';
import { ROUTINES } from './routines';
import { createOwnWarmUp, TRIAD, WARM_UPS } from './warm-ups';

const createPattern = (degrees) => createOwnWarmUp({ id: 'own', name: 'Own', degrees });
const listRounds = (parts: PlanPart[]) => parts.flatMap(({ rounds }) => rounds);
const listTargetMidis = (parts: PlanPart[]) =>
  listRounds(parts)
    .flatMap(({ targets, glideNotes }) => [...targets, ...glideNotes])
    .map(({ midi }) => midi);

const degreeArbitrary = fc.record({
  degree: fc.integer({ min: 1, max: MAX_DEGREE }),
  alteration: fc.constantFrom(-1, 0, 1),
});
const warmUpArbitrary = fc.oneof(
  fc.constantFrom(...WARM_UPS),
  fc.array(degreeArbitrary, { minLength: 2 }).map(createPattern),
);
const routineArbitrary = fc.constantFrom(...Object.values(ROUTINES));
const optionsArbitrary = fc.record({
  range: fc
    .tuple(fc.integer({ min: 35, max: 70 }), fc.nat(36))
    .map(([lowMidi, span]) => ({ lowMidi, highMidi: lowMidi + span })),
  notesPerMinute: fc.integer({ min: MIN_NOTES_PER_MINUTE, max: MAX_NOTES_PER_MINUTE }),
});
const PARAMETERS = { seed: 1, numRuns: 300 };

it('puts no target outside the range', () => {
  const programArbitrary = fc.oneof(warmUpArbitrary, routineArbitrary);
  fc.assert(
    fc.property(programArbitrary, optionsArbitrary, (program, options) => {
      const { lowMidi, highMidi } = options.range;
      const midis = listTargetMidis(planProgram(program, options));
      expect(midis.filter((midi) => midi < lowMidi || midi > highMidi)).toEqual([]);
    }),
    PARAMETERS,
  );
});

it('refuses a pattern only if it is wider than the range', () => {
  fc.assert(
    fc.property(warmUpArbitrary, optionsArbitrary, (warmUp, options) => {
      const [part] = planProgram(warmUp, { ...options, range: { lowMidi: 40, highMidi: 70 } });
      const midis = part.rounds[0].targets.map(({ midi }) => midi);
      const { lowMidi, highMidi } = options.range;
      const isTooWide = Math.max(...midis) - Math.min(...midis) > highMidi - lowMidi;
      expect(planProgram(warmUp, options)).toHaveLength(isTooWide ? 0 : 1);
    }),
    PARAMETERS,
  );
});

it('leaves at least 1.2 s between the cue and the first target', () => {
  fc.assert(
    fc.property(warmUpArbitrary, optionsArbitrary, (warmUp, options) =>
      listRounds(planProgram(warmUp, options)).every(
        ({ cueNotes, targets }) => targets[0].startSec - getEndSec(cueNotes) > 1.199,
      ),
    ),
    PARAMETERS,
  );
});

it('makes a routine last its stated time, within 10 s', () => {
  fc.assert(
    fc.property(routineArbitrary, optionsArbitrary, (routine, options) => {
      const durationSec = getTotalDurationSec(listRounds(planProgram(routine, options)));
      expect(Math.abs(durationSec - 60 * routine.minutes)).toBeLessThan(10);
    }),
    PARAMETERS,
  );
});

it('moves up by semitones to the top of the range, and back', () => {
  const [{ rounds }] = planProgram(TRIAD, {
    range: { lowMidi: 48, highMidi: 58 },
    notesPerMinute: 80,
  });
  expect(rounds.map(({ targets }) => targets[0].midi)).toEqual([48, 49, 50, 51, 50, 49, 48]);
});

it('gives a pattern with a lowered third a minor key', () => {
  const [{ rounds }] = planProgram(createPattern(parsePattern('1 b3 5 9').degrees), {
    range: { lowMidi: 57, highMidi: 71 },
    notesPerMinute: 80,
  });
  expect(rounds[0].targets.map(({ midi }) => midi)).toEqual([57, 60, 64, 71]);
  expect(rounds[0].key).toEqual({ root: 9, mode: 'minor' });
});

it.each(WARM_UPS)('fits $name around one comfortable note', (warmUp) => {
  expect(planProgram(warmUp, { range: getRangeAround(57), notesPerMinute: 80 })).toHaveLength(1);
});
