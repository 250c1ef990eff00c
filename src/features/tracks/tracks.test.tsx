import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, pressButton, renderApp } from '../../../test/render-app';
import { createFakeServices } from '../../../test/stand-ins/fake-services';
import { recordAnnouncements } from '../../../test/support/announcements';
import { queueTrackFile } from '../../../test/support/track-fixtures';
import { addTrack, markLoop, relaunchAtTrack, singFor } from '../../../test/support/track-screen';

describe('the list', () => {
  test('shows that it is busy while the picker copies a file', async () => {
    const services = createFakeServices();
    services.filePicker.pickAudioFile = () => new Promise(() => undefined);

    await addTrack({}, services);

    expect(screen.getByRole('button', { name: 'Add a track' })).toBeBusy();
  });

  test('accepts another file while a canceled import is still ending', async () => {
    const services = createFakeServices();
    jest.spyOn(services.files, 'importFile').mockReturnValueOnce(new Promise(() => undefined));
    await addTrack({}, services);
    await pressButton('Cancel');

    queueTrackFile(services, { name: 'Alto.wav' });
    await pressButton('Add a track');

    expect(screen.getByRole('heading', { name: 'Alto' })).toBeOnTheScreen();
  });

  test('names the formats that work when a file is unplayable', async () => {
    await addTrack({ bytes: new Uint8Array() });

    expect(screen.getByText(/^This file can't be played\. Choose an MP3/)).toBeOnTheScreen();
  });

  test('offers the stored track for a file that is added again', async () => {
    const { services } = await addTrack();
    await pressButton('All tracks');

    queueTrackFile(services, { name: 'Copy.wav' });
    await pressButton('Add a track');

    expect(screen.getByText('You already have this track, as “Shenandoah”.')).toBeOnTheScreen();
  });

  test('renames a track', async () => {
    await addTrack();
    await pressButton('All tracks');

    await pressButton('More for Shenandoah');
    await pressButton('Rename');
    fireEvent.changeText(screen.getByDisplayValue('Shenandoah'), 'Bass part');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Bass part, 1:00/ })).toBeOnTheScreen();
  });
});

describe('the guide', () => {
  test('judges the singer against the current note, in any octave', async () => {
    const { services } = await addTrack();
    await pressButton('Play');

    await singFor(services, 62, 1.5);
    expect(screen.getByText(/^In tune/)).toBeOnTheScreen();

    await singFor(services, 62, 1);
    expect(screen.getByText('Go higher · 2 semitones')).toBeOnTheScreen();
  });

  test('when switched off, leaves the singer judged against the nearest note', async () => {
    const { services } = await addTrack();

    await pressButton('Guide line');
    await singFor(services, 65, 1);

    expect(screen.getByText(/^In tune/)).toBeOnTheScreen();
  });

  test('tells a screen reader once which way a lasting note should move', async () => {
    const { services } = await addTrack();
    const listAnnouncements = recordAnnouncements();

    await singFor(services, 64, 0.3);
    await singFor(services, 60, 1.5);

    expect(listAnnouncements()).toEqual(['Go higher']);
  });

  test('when switched off, leaves a screen reader guiding to the nearest note', async () => {
    const { services } = await addTrack();
    await pressButton('Guide line');
    const listAnnouncements = recordAnnouncements();

    await singFor(services, 60.3, 1.2);

    expect(listAnnouncements()).toEqual(['A little lower']);
  });

  test('says when a track has no melody', async () => {
    await addTrack({ segments: [{ midi: null, durationSec: 1 }] });

    expect(screen.getByText(/^This track has no melody to follow/)).toBeOnTheScreen();
  });

  test('decoding that killed the app is repeated only on request', async () => {
    const services = createFakeServices();
    services.audioDecoder.decodeFile = () => new Promise(() => undefined);
    await addTrack({}, services);
    const { audioDecoder } = await relaunchAtTrack(services);
    expect(audioDecoder.decodedUrls).toEqual([]);

    await pressButton('Try again');

    expect(audioDecoder.decodedUrls).toHaveLength(1);
  });

  test('says when a track is too long', async () => {
    const services = createFakeServices();
    services.playerFactory.getDurationSec = () => 3600;

    await addTrack({}, services);

    expect(screen.getByText(/^This track is over 15 minutes long/)).toBeOnTheScreen();
  });
});

describe('a loop', () => {
  test('is marked where the singer hears the track', async () => {
    const { storage, player } = await addTrack();
    act(() => storage.settings.update({ outputDelayMs: 300 }));

    await markLoop();

    expect(player.getPositionSec()).toBeCloseTo(1.7);
  });

  test('is not created by a double tap', async () => {
    await addTrack();

    await pressButton('Loop from here');
    await pressButton('Loop 0:00 to here');

    expect(screen.getByRole('button', { name: 'Loop from here' })).toBeOnTheScreen();
  });

  test('is turned off by a seek past its end', async () => {
    const { player } = await addTrack();
    await markLoop();

    fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await advanceTime(1000);

    expect(player.getPositionSec()).toBeCloseTo(8, 1);
    expect(screen.getByRole('button', { name: 'Loop 0:02–0:05' })).not.toBeSelected();
  });

  test('plays its last two seconds when its end is moved', async () => {
    const { player } = await addTrack();
    await markLoop(8);

    await pressButton('Loop 0:02–0:08');
    await pressButton('Increase End');

    expect(player.getPositionSec()).toBeCloseTo(6.2, 1);
  });

  test('is restored after a relaunch', async () => {
    const { services, storage } = await addTrack();
    await markLoop();
    await act(storage.flush);

    const relaunched = await relaunchAtTrack(services);
    await pressButton('Play');
    await advanceTime(4000);

    expect(screen.getByRole('button', { name: 'Loop 0:02–0:05' })).toBeSelected();
    expect(relaunched.playerFactory.players[0].getPositionSec()).toBeCloseTo(3, 1);
  });
});

describe('playback', () => {
  test('a failed player can be loaded again', async () => {
    const { services, player } = await addTrack();
    act(() => player.stop('failed'));

    await pressButton('Try again');
    await pressButton('Play');

    expect(services.playerFactory.getActivePlayers()).toHaveLength(1);
  });

  test('unplugging headphones pauses the track and shows the warning', async () => {
    const { services, player } = await addTrack();
    await pressButton('Play');

    act(() => services.audioRoute.setOutput('loudspeaker'));

    expect(player.isPlaying).toBe(false);
    expect(screen.getByText(/may leak into the microphone/)).toBeOnTheScreen();
  });

  test('Play resumes listening after an interruption', async () => {
    const { services } = await addTrack();
    await pressButton('Play');
    act(() => services.microphone.interruptCapture('interrupted'));

    await pressButton('Play');

    expect(services.microphone.isOpen()).toBe(true);
  });

  test('the track plays on when a take reaches its cap', async () => {
    const services = createFakeServices();
    services.microphone.sampleRate = 8000;
    const { runtime, player } = await addTrack({}, services);
    await pressButton('Play');
    await pressButton('Record');
    runtime.listening.overrideFrameStage(() => ({ pushSamples() {}, flushFrames() {} }));

    act(() => services.microphone.pushSamples(new Float32Array(361 * 8000)));
    await advanceTime();

    expect(runtime.recorder.store.getState().outcome.take.durationSec).toBe(360);
    expect(player.isPlaying).toBe(true);
  });
});

test('tapping 220 ms after each click sets the output delay', async () => {
  const { services, storage } = await renderApp('/settings');
  await pressButton('Set by ear');

  for (let clickIndex = 0; clickIndex < 8; clickIndex++) {
    const { startSec } = services.speaker.getPlayedSounds()[clickIndex];
    await advanceTime(1000 * (startSec - services.speaker.getTimeSec()) + 220);
    await pressButton('Tap on each click');
  }

  expect(storage.settings.get().outputDelayMs).toBe(220);
});
