import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { synthesizeVoice, type VoiceSegment } from '../../../dev/synthetic-voice';
import { advanceTime, pressButton, renderApp } from '../../../test/render-app';
import { createFakeServices } from '../../../test/stand-ins/fake-services';

async function openMonitor(microphoneState = {}) {
  const services = createFakeServices();
  const { microphone } = services;
  Object.assign(microphone, microphoneState);
  const { storage } = await renderApp('/monitor', services);
  const singSegments = (...segments: VoiceSegment[]) =>
    act(() => microphone.pushSamples(synthesizeVoice(segments, microphone)));
  return { ...services, storage, singSegments };
}

describe('microphone gate', () => {
  it('explains the microphone before the system asks for it', async () => {
    const { microphone } = await openMonitor({ permission: 'undetermined' });
    expect(screen.getByText(/needs the microphone to show which note/)).toBeOnTheScreen();
    expect(microphone.permission).toBe('undetermined');
  });

  it('starts listening once access is allowed', async () => {
    await openMonitor({ permission: 'undetermined' });
    await pressButton('Continue');
    expect(screen.getByText('Sing a note')).toBeOnTheScreen();
  });

  it('acceptance check 1: a denied microphone shows the message and a settings button', async () => {
    const { microphone } = await openMonitor({
      permission: 'undetermined',
      promptAnswer: 'denied',
    });
    await pressButton('Continue');
    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(microphone.systemSettingsOpenCount).toBe(1);
  });

  it('checks the permission again on return from the system settings', async () => {
    const { microphone, appLifecycle } = await openMonitor({ permission: 'denied' });
    appLifecycle.setState('background');
    microphone.permission = 'granted';
    appLifecycle.setState('foreground');
    await advanceTime();
    expect(screen.getByText('Sing a note')).toBeOnTheScreen();
  });

  it.each([
    ['not-found', 'No microphone found'],
    ['busy', 'The microphone is busy'],
  ])('has its own message for %s', async (failure, title) => {
    await openMonitor({ failure });
    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});

describe('readout', () => {
  it.each([
    [56.75, 'Flat · −25 cents'],
    [57.04, 'In tune · +4 cents'],
    [57.3, 'Sharp · +30 cents'],
  ])('reads MIDI %f as A3, %s', async (midi, intonation) => {
    const { singSegments } = await openMonitor();
    singSegments({ midi, durationSec: 1 });
    expect(screen.getByLabelText('A3')).toBeOnTheScreen();
    expect(screen.getByText(intonation)).toBeOnTheScreen();
  });

  it('rests at +50 cents while a held note drifts further', async () => {
    const { singSegments } = await openMonitor();
    singSegments(
      { midi: 57, durationSec: 0.5 },
      { midi: 57, endMidi: 57.62, durationSec: 2 },
      { midi: 57.62, durationSec: 0.3 },
    );
    expect(screen.getByText('Sharp · +50 cents')).toBeOnTheScreen();
  });

  it('shows a dash in silence', async () => {
    const { singSegments } = await openMonitor();
    singSegments({ midi: 57, durationSec: 0.5 }, { midi: null, durationSec: 0.5 });
    expect(screen.getByLabelText('No note')).toHaveTextContent('—');
  });

  it('names the note as chosen in Settings', async () => {
    const { storage, singSegments } = await openMonitor();
    act(() => storage.settings.update({ naming: 'fixed-do' }));
    singSegments({ midi: 67, durationSec: 0.5 });
    expect(screen.getByLabelText('Sol4')).toBeOnTheScreen();
  });

  it.each([
    [0.007, /^Too quiet/],
    [0.9, /^Too loud/],
  ])('gives a hint at a level of %f', async (rms, hint) => {
    const { singSegments } = await openMonitor();
    singSegments({ midi: null, durationSec: 1 }, { midi: 57, durationSec: 2, rms });
    expect(screen.getByText(hint)).toBeOnTheScreen();
  });
});

describe('listening', () => {
  it('keeps the screen awake only until Stop', async () => {
    const { wakeLock } = await openMonitor();
    expect(wakeLock.isHeld()).toBe(true);
    await pressButton('Stop');
    expect(wakeLock.isHeld()).toBe(false);
  });

  it('frees the microphone on Stop, even during a take', async () => {
    const { microphone } = await openMonitor();
    await pressButton('Record');
    await pressButton('Stop');
    expect(microphone.isOpen()).toBe(false);
  });

  it('shows that it is listening when a take starts after Stop', async () => {
    await openMonitor();
    await pressButton('Stop');
    await pressButton('Record');
    expect(screen.getByText('Sing a note')).toBeOnTheScreen();
  });

  it('frees the microphone when another screen covers the tool', async () => {
    const { microphone } = await openMonitor();
    act(() => router.push('/premium'));
    await advanceTime();
    expect(microphone.isOpen()).toBe(false);
  });

  it('clears the pause notice when a take starts', async () => {
    const { microphone } = await openMonitor();
    act(() => microphone.interruptCapture());
    await pressButton('Record');
    expect(screen.queryByText(/^Paused/)).toBeNull();
  });

  it('offers to resume after a call', async () => {
    const { microphone } = await openMonitor();
    act(() => microphone.interruptCapture());
    expect(screen.getByText(/a call or another app took the microphone/)).toBeOnTheScreen();
    await pressButton('Resume');
    expect(microphone.isOpen()).toBe(true);
  });
});
