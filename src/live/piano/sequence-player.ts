import type { SequenceEvent } from '../../core/sound/sequence';
import type { ScheduledSound } from '../../ports/speaker';
import type { Dependencies } from '../dependencies';
import type { Sampler } from './sampler';
import { createScheduler, type Scheduler, type SequenceSettings } from './scheduler';

/** The timer only wakes the scheduler; every note carries an audio-clock time. */
const TICK_INTERVAL_MS = 50;

/** `interrupted` also covers the background, `Piano.stopAll` and output that fails to start. */
export type SequenceEndReason = 'finished' | 'interrupted';

export interface SequenceOptions extends SequenceSettings {
  /** Receives `getAudibleBeat()` at every tick. */
  onProgress?: (beat: number) => void;
  /** Called at most once, and never after `stop`. */
  onEnd?: (reason: SequenceEndReason) => void;
}

export interface SequencePlayer {
  /** Changes the settings without restarting. A new `sequence` must have the same length. */
  updateSettings(settings: SequenceSettings): void;
  /**
   * Returns the fractional beat that is heard now, allowing for the output delay, or null before
   * the output has started. It is negative in the count-in and keeps counting across loops.
   */
  getAudibleBeat(): number | null;
  stop(): void;
}

export interface SequencePlayerControls extends SequencePlayer {
  start(sampler: Sampler): void;
  interrupt(): void;
}

export function createSequencePlayer(
  { services: { speaker }, storage }: Dependencies,
  { onProgress, onEnd, ...initialSettings }: SequenceOptions,
): SequencePlayerControls {
  let settings = initialSettings;
  let scheduler: Scheduler | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  let isStopped = false;

  function getAudibleTimeSec(): number {
    return speaker.getTimeSec() - storage.settings.get().outputDelayMs / 1000;
  }

  function stopSequence(): void {
    isStopped = true;
    clearInterval(timer);
    scheduler?.releaseSounds();
  }

  function endSequence(reason: SequenceEndReason): void {
    if (isStopped) return;
    stopSequence();
    onEnd?.(reason);
  }

  function runTick(activeScheduler: Scheduler): void {
    activeScheduler.scheduleAhead(speaker.getTimeSec());
    const audibleSec = getAudibleTimeSec();
    if (activeScheduler.hasEndedAt(audibleSec)) endSequence('finished');
    else onProgress?.(activeScheduler.getBeatAt(audibleSec));
  }

  return {
    start(sampler) {
      if (isStopped) return;
      const playEvent = (event: SequenceEvent, startSec: number): ScheduledSound =>
        event.kind === 'click'
          ? sampler.playClick(event.isAccented, startSec)
          : sampler.playNote(event.midi, { a4Hz: storage.settings.get().a4Hz, startSec });
      const newScheduler = createScheduler(settings, speaker.getTimeSec(), playEvent);
      scheduler = newScheduler;
      timer = setInterval(() => runTick(newScheduler), TICK_INTERVAL_MS);
      runTick(newScheduler);
    },
    updateSettings(nextSettings) {
      settings = nextSettings;
      scheduler?.updateSettings(nextSettings);
    },
    getAudibleBeat: () => scheduler?.getBeatAt(getAudibleTimeSec()) ?? null,
    stop: stopSequence,
    interrupt: () => endSequence('interrupted'),
  };
}
