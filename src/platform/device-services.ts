import { randomUUID } from 'expo-crypto';

import type { Services } from '../ports/services';
import { createAppLifecycle } from './app-lifecycle/app-lifecycle';
import { createAudioDecoder } from './audio-decoder/audio-decoder';
import { createAudioRoute } from './audio-route/audio-route';
import { createClock } from './clock/clock';
import { createComputerKeyboard } from './computer-keyboard/computer-keyboard';
import { createDatabase } from './database/database';
import { createFilePicker } from './file-picker/file-picker';
import { createFiles } from './files/files';
import { createHaptics } from './haptics/haptics';
import { createMicrophone } from './microphone/microphone';
import { createPlayerFactory } from './player-factory/player-factory';
import { createSharing } from './sharing/sharing';
import { createSpeaker } from './speaker/speaker';
import { createSystemUi } from './system-ui/system-ui';
import { createWakeLock } from './wake-lock/wake-lock';

export function createDeviceServices(): Services {
  return {
    appLifecycle: createAppLifecycle(),
    audioDecoder: createAudioDecoder(),
    audioRoute: createAudioRoute(),
    clock: createClock(),
    computerKeyboard: createComputerKeyboard(),
    database: createDatabase(),
    filePicker: createFilePicker(),
    files: createFiles(),
    haptics: createHaptics(),
    microphone: createMicrophone(),
    playerFactory: createPlayerFactory(),
    sharing: createSharing(),
    speaker: createSpeaker(),
    systemUi: createSystemUi(),
    wakeLock: createWakeLock(),
    generateId: randomUUID,
  };
}
