import { createFakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeAudioDecoder } from './fake-audio-decoder';
import { createFakeAudioRoute } from './fake-audio-route';
import { createFakeClock } from './fake-clock';
import { createFakeComputerKeyboard } from './fake-computer-keyboard';
import { createFakeDatabase } from './fake-database';
import { createFakeFilePicker } from './fake-file-picker';
import { createFakeFiles } from './fake-files';
import { createFakeHaptics } from './fake-haptics';
import { createFakeMicrophone } from './fake-microphone';
import { createFakePlayerFactory } from './fake-player-factory';
import { createFakeSharing } from './fake-sharing';
import { createFakeSpeaker } from './fake-speaker';
import { createFakeWakeLock } from './fake-wake-lock';

export function createFakeServices() {
  let idCount = 0;
  return {
    appLifecycle: createFakeAppLifecycle(),
    audioDecoder: createFakeAudioDecoder(),
    audioRoute: createFakeAudioRoute(),
    clock: createFakeClock(),
    computerKeyboard: createFakeComputerKeyboard(),
    database: createFakeDatabase(),
    filePicker: createFakeFilePicker(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    microphone: createFakeMicrophone(),
    playerFactory: createFakePlayerFactory(),
    sharing: createFakeSharing(),
    speaker: createFakeSpeaker(),
    systemUi: { applyTheme: () => undefined },
    wakeLock: createFakeWakeLock(),
    generateId: () => `id-${++idCount}`,
  };
}
