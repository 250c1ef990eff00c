import type { Services } from '../../src/ports/services';
import { createFakeSpeaker } from '../stand-ins/fake-speaker';

/** A clock and a silent speaker that follow the scripted microphone, however fast it delivers. */
export function createCaptureClockServices(): Pick<Services, 'clock' | 'speaker'> {
  // Noon, so that no routine crosses midnight.
  const originMs = new Date(2027, 0, 8, 12).getTime();
  const getTimeSec = () => microphoneScript.getDeliveredSec();
  return {
    clock: { getDate: () => new Date(originMs + 1000 * getTimeSec()) },
    speaker: { ...createFakeSpeaker(), getTimeSec },
  };
}
