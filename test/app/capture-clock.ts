import type { Services } from '../../src/ports/services';
import { createFakeSpeaker } from '../stand-ins/fake-speaker';

/** A clock and a silent speaker that follow the scripted microphone, however fast it delivers. */
export function createCaptureClockServices(): Pick<Services, 'clock' | 'speaker'> {
  const originMs = Date.now();
  const getTimeSec = () => microphoneScript.getDeliveredSec();
  return {
    clock: { getDate: () => new Date(originMs + 1000 * getTimeSec()) },
    speaker: { ...createFakeSpeaker(), getTimeSec },
  };
}
