import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { advanceTime, pressButton } from '../../../test/render-app';
import { openTool, startTool } from '../../../test/support/exercise-screen';
import { createRest } from '../../../test/support/run-exercise';
import { practiceDaysTable } from '../../storage/practice-days';
import {
  longToneResultsTable,
  pitchMatchResultsTable,
  rangeResultsTable,
  scaleResultsTable,
} from '../../storage/results';

describe('Long Tone', () => {
  const NOTE = { midi: 57, durationSec: 1.5 };

  test('frees the microphone when the run ends', async () => {
    const { sing, services } = await startTool('/long-tone');
    await sing(NOTE, createRest(0.4));
    expect(screen.getByText('Your long tone on A3')).toBeOnTheScreen();
    expect(services.microphone.isOpen()).toBe(false);
  });

  test.each([
    ['Save', 1],
    ['Discard', 0],
  ])('%s leaves %d stored results', async (label, expectedCount) => {
    const { sing, loadRows } = await startTool('/long-tone');
    await sing(NOTE, createRest(0.4));
    await advanceTime(1000);
    await pressButton(label);
    expect(await loadRows(longToneResultsTable)).toHaveLength(expectedCount);
  });

  test('a late tap meant for Stop does not discard the result', async () => {
    const { sing, loadRows } = await startTool('/long-tone');
    await sing(NOTE, createRest(0.4));
    await advanceTime(500);
    await pressButton('Discard');
    expect(await loadRows(longToneResultsTable)).toHaveLength(1);
  });

  test('counts the time spent listening as practice, but not the set-up', async () => {
    const { loadRows } = await openTool('/long-tone');
    await advanceTime(60_000);
    await pressButton('Start');
    await advanceTime(30_000);
    expect(await loadRows(practiceDaysTable)).toMatchObject([
      { minutes: 0.5, tools: ['longtone'] },
    ]);
  });

  test('leaving in the middle of a note saves the run', async () => {
    const { sing, loadRows } = await startTool('/long-tone');
    await sing(NOTE);
    await pressButton('Back');
    expect(await loadRows(longToneResultsTable)).toMatchObject([{ targetMidi: 57 }]);
  });
});

describe('Range Check', () => {
  async function singRange(lowMidi: number, highMidi: number) {
    const { sing } = await startTool('/range');
    for (const midi of [lowMidi, highMidi]) {
      await sing({ midi, durationSec: 1.2 }, createRest(0.2));
      await pressButton('Next');
    }
  }

  test('asks for a retry when the low note is above the high note', async () => {
    await singRange(64, 45);
    expect(screen.getByText('Your low note was above your high note')).toBeOnTheScreen();
  });

  test('a check that is interrupted and resumed leaves one result', async () => {
    const { sing, interruptCapture, loadRows } = await startTool('/range');
    await sing({ midi: 45, durationSec: 1.2 }, createRest(0.2));
    await pressButton('Next');
    await sing({ midi: 60, durationSec: 1.2 });
    interruptCapture();
    await pressButton('Resume');
    await sing({ midi: 64, durationSec: 1.3 });
    await pressButton('Next');
    expect(await loadRows(rangeResultsTable)).toMatchObject([{ lowMidi: 45, highMidi: 64 }]);
  });

  test('calls a span under 5 semitones a rough estimate', async () => {
    await singRange(57, 61);
    expect(screen.getByText(/This estimate is rough/)).toBeOnTheScreen();
  });
});

describe('Pitch Match', () => {
  test('opens on the linked note', async () => {
    await openTool('/match?note=62');
    expect(screen.getByText('D4')).toBeOnTheScreen();
  });

  test('a link can start the attempt', async () => {
    const { sing } = await openTool('/match?note=62&start=now');
    await sing(createRest(2.2), { midi: 62, durationSec: 2.3 });
    expect(screen.getByText('Matched. Well done!')).toBeOnTheScreen();
  });

  test('choosing a note sounds it', async () => {
    const { services } = await openTool('/match');
    await pressButton('5');
    expect(services.speaker.getActiveSounds()).toHaveLength(1);
  });

  test('remembers the set-up', async () => {
    await openTool('/match');
    await pressButton('Strict ±10');
    await pressButton('Back');
    act(() => router.push('/match'));
    await advanceTime();
    expect(screen.getByRole('button', { name: 'Strict ±10' })).toBeSelected();
  });

  test('Next note saves the sung attempt and moves to another note', async () => {
    const { sing, loadRows } = await startTool('/match?note=69');
    await sing(createRest(2.2), { midi: 68, durationSec: 0.6 });
    await pressButton('Next note');
    expect(await loadRows(pitchMatchResultsTable)).toMatchObject([
      { targetMidi: 69, success: false },
    ]);
    expect(screen.queryByText('A4')).not.toBeOnTheScreen();
  });

  test('an abandoned attempt and the next one are separate results', async () => {
    const { sing, loadRows } = await startTool('/match');
    for (let attemptIndex = 0; attemptIndex < 2; attemptIndex++) {
      await sing(createRest(2.2), { midi: 68, durationSec: 0.6 });
      await pressButton('Next note');
    }
    expect(await loadRows(pitchMatchResultsTable)).toHaveLength(2);
  });
});

describe('Scale', () => {
  async function interruptAfterFirstNote() {
    const tool = await startTool('/scale');
    await tool.sing(createRest(1.2), { midi: 60, durationSec: 1.3 });
    tool.interruptCapture();
    await advanceTime(1000);
    return tool;
  }

  test('Resume continues at the interrupted note', async () => {
    await interruptAfterFirstNote();
    await pressButton('Resume');
    expect(screen.getByText('Note 2 of 8')).toBeOnTheScreen();
  });

  test('a resumed scale updates its one result', async () => {
    const { sing, loadRows } = await interruptAfterFirstNote();
    await pressButton('Continue');
    await sing(createRest(1.2), { midi: 62, durationSec: 1.3 });
    await pressButton('Stop');
    expect(await loadRows(scaleResultsTable)).toMatchObject([{ notesHit: 2 }]);
  });

  test('a new scale after an interrupted one adds a result', async () => {
    const { sing, loadRows } = await interruptAfterFirstNote();
    await pressButton('New scale');
    await pressButton('Start');
    await sing(createRest(1.2), { midi: 60, durationSec: 1.3 });
    await pressButton('Stop');
    expect(await loadRows(scaleResultsTable)).toHaveLength(2);
  });

  test('with no saved range, a new key stays near the chosen octave', async () => {
    await openTool('/scale');
    await pressButton('C5');
    await pressButton('Key: C major');
    await pressButton('A major');
    expect(screen.getByRole('button', { name: 'A4' })).toBeSelected();
  });

  test('Skip appears after 10 s and moves to the next note', async () => {
    const { sing } = await startTool('/scale');
    await sing(createRest(10.5));
    expect(screen.queryByRole('button', { name: 'Skip' })).not.toBeOnTheScreen();
    await sing(createRest(1));
    await pressButton('Skip');
    expect(screen.getByText('Note 2 of 8')).toBeOnTheScreen();
  });

  test('one tap moves the scale to the octave that is being sung', async () => {
    const { sing } = await startTool('/scale');
    await sing(createRest(1.2), { midi: 48, durationSec: 0.6 });
    await pressButton('Move to C3');
    expect(screen.getByLabelText('C3, now')).toBeOnTheScreen();
  });
});
