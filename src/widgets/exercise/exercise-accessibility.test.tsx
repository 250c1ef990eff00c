import { screen } from 'expo-router/testing-library';

import { advanceTime, pressButton } from '../../../test/render-app';
import { recordAnnouncements } from '../../../test/support/announcements';
import { startTool } from '../../../test/support/exercise-screen';
import { createRest } from '../../../test/support/run-exercise';

describe('Long Tone', () => {
  test('a screen reader hears that a note was too short', async () => {
    const { sing } = await startTool('/long-tone');
    const listAnnouncements = recordAnnouncements();
    await sing({ midi: 57, durationSec: 0.8 }, createRest(0.4));
    await advanceTime(1000);
    expect(listAnnouncements()).toEqual(['Again, a little longer']);
  });
});

describe('Pitch Match', () => {
  test('a screen reader hears lasting guidance once, and then the success', async () => {
    const { sing } = await startTool('/match');
    const listAnnouncements = recordAnnouncements();
    await sing(createRest(2.2), { midi: 54, durationSec: 0.2 });
    await advanceTime(200);
    await sing({ midi: 56.6, durationSec: 1 });
    await advanceTime(1000);
    await sing({ midi: 57, durationSec: 2.5 });
    expect(listAnnouncements()).toEqual(['A little higher', 'Matched. Well done!']);
  });

  test('a screen reader hears the same guidance again in the next attempt', async () => {
    const { sing } = await startTool('/match?note=57');
    const listAnnouncements = recordAnnouncements();
    for (let attemptIndex = 0; attemptIndex < 2; attemptIndex++) {
      await sing(createRest(2.5), { midi: 57, durationSec: 0.3 });
      await advanceTime(700);
      await sing({ midi: 57, durationSec: 2 });
      await advanceTime(1000);
      await pressButton('Try again');
    }
    expect(listAnnouncements().filter((message) => message === 'Hold it')).toHaveLength(2);
  });

  test('the ring reports the time held', async () => {
    const { sing } = await startTool('/match?note=57');
    await sing(createRest(2.5), { midi: 57, durationSec: 1.3 });
    expect(screen.getByLabelText('Time held')).toHaveAccessibilityValue({ now: 50 });
  });
});

describe('Scale', () => {
  test('a screen reader hears once that a note was hit', async () => {
    const { sing } = await startTool('/scale');
    const listAnnouncements = recordAnnouncements();
    await sing(createRest(1.2), { midi: 60, durationSec: 1.3 });
    await sing(createRest(1));
    expect(listAnnouncements()).toEqual(['That’s it!']);
  });

  test('a screen reader hears the same guidance again on the next note', async () => {
    const { sing } = await startTool('/scale');
    const listAnnouncements = recordAnnouncements();
    for (const midi of [60, 62]) {
      await sing(createRest(2), { midi, durationSec: 0.3 });
      await advanceTime(700);
      await sing({ midi, durationSec: 1 });
    }
    expect(listAnnouncements()).toEqual(['Hold it', 'That’s it!', 'Hold it', 'That’s it!']);
  });
});
