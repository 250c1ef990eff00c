import {
  getFirstBeat,
  listEventsInRange,
  type Sequence,
  type SequenceEvent,
} from '../../core/sound/sequence';
import {
  appendTempo,
  convertBeatToSec,
  convertSecToBeat,
  type TempoMap,
} from '../../core/sound/tempo-map';
import type { ScheduledSound } from '../../ports/speaker';
import { DAMPER_FADE_SEC } from './sampler';

/** A JS stall shorter than this delays no note. A settings change takes this long to be heard. */
const LOOKAHEAD_SEC = 0.4;
/** Time for the first events to reach the audio thread. */
const START_DELAY_SEC = 0.05;

export interface SequenceSettings {
  sequence: Sequence;
  tempoBpm: number;
  isLooping: boolean;
}

export interface Scheduler {
  /** Schedules every start and release up to `LOOKAHEAD_SEC` after `nowSec`, each exactly once. */
  scheduleAhead(nowSec: number): void;
  /** Applies from the first beat that is not yet scheduled. */
  updateSettings(settings: SequenceSettings): void;
  /** Returns the fractional beat at an audio-clock time. It keeps counting across loops. */
  getBeatAt(timeSec: number): number;
  hasEndedAt(timeSec: number): boolean;
  /** Releases the playing sounds and cancels the scheduled ones. */
  releaseSounds(): void;
}

interface ActiveSound {
  sound: ScheduledSound;
  endBeat: number;
}

export function createScheduler(
  initialSettings: SequenceSettings,
  createdAtSec: number,
  playEvent: (event: SequenceEvent, startSec: number) => ScheduledSound,
): Scheduler {
  let settings = initialSettings;
  let scheduledBeat = getFirstBeat(settings.sequence);
  let tempoMap: TempoMap = [
    {
      startBeat: scheduledBeat,
      startSec: createdAtSec + START_DELAY_SEC,
      tempoBpm: settings.tempoBpm,
    },
  ];
  let activeSounds: ActiveSound[] = [];

  function getEndBeat(): number {
    if (settings.isLooping) return Infinity;
    const { lengthBeats } = settings.sequence;
    return Math.max(1, Math.ceil(scheduledBeat / lengthBeats)) * lengthBeats;
  }

  return {
    scheduleAhead(nowSec) {
      const nowBeat = convertSecToBeat(tempoMap, nowSec);
      const toBeat = Math.min(convertSecToBeat(tempoMap, nowSec + LOOKAHEAD_SEC), getEndBeat());
      if (toBeat <= scheduledBeat) return;

      for (const event of listEventsInRange(settings.sequence, scheduledBeat, toBeat)) {
        const endBeat = event.startBeat + event.durationBeats;
        // After a stall longer than the lookahead, the missed events would all sound at once.
        if (endBeat <= nowBeat) continue;
        const sound = playEvent(event, convertBeatToSec(tempoMap, event.startBeat));
        activeSounds.push({ sound, endBeat });
      }
      // A release is scheduled only when it is near, so a held note follows a change of tempo.
      for (const { sound, endBeat } of activeSounds) {
        if (endBeat <= scheduledBeat || endBeat > toBeat) continue;
        sound.release({
          releaseSec: convertBeatToSec(tempoMap, endBeat),
          fadeSec: DAMPER_FADE_SEC,
        });
      }
      activeSounds = activeSounds.filter(({ endBeat }) => endBeat > nowBeat);
      scheduledBeat = toBeat;
    },
    updateSettings(nextSettings) {
      if (nextSettings.tempoBpm !== settings.tempoBpm) {
        tempoMap = appendTempo(tempoMap, scheduledBeat, nextSettings.tempoBpm);
      }
      settings = nextSettings;
    },
    getBeatAt: (timeSec) => convertSecToBeat(tempoMap, timeSec),
    hasEndedAt: (timeSec) => convertSecToBeat(tempoMap, timeSec) >= getEndBeat(),
    releaseSounds() {
      activeSounds.forEach(({ sound }) => sound.release({ fadeSec: DAMPER_FADE_SEC }));
    },
  };
}
