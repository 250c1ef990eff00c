import type { AdSlot } from './ad-slot';
import type { AppLifecycle } from './app-lifecycle';
import type { AudioDecoder } from './audio-decoder';
import type { AudioRoute } from './audio-route';
import type { Clock } from './clock';
import type { ComputerKeyboard } from './computer-keyboard';
import type { Database } from './database';
import type { FilePicker } from './file-picker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Microphone } from './microphone';
import type { PlayerFactory } from './player-factory';
import type { PremiumGate, SettingsStore } from './premium-gate';
import type { Sharing } from './sharing';
import type { Speaker } from './speaker';
import type { SystemUi } from './system-ui';
import type { WakeLock } from './wake-lock';

/** Everything that an entry point passes to `startApp`. */
export interface Services {
  appLifecycle: AppLifecycle;
  audioDecoder: AudioDecoder;
  audioRoute: AudioRoute;
  clock: Clock;
  computerKeyboard: ComputerKeyboard;
  database: Database;
  filePicker: FilePicker;
  files: Files;
  haptics: Haptics;
  microphone: Microphone;
  playerFactory: PlayerFactory;
  sharing: Sharing;
  speaker: Speaker;
  systemUi: SystemUi;
  wakeLock: WakeLock;
  /** Returns a unique id that is safe to use as a file name. */
  generateId: () => string;
  /** Without it, purchases are unavailable. */
  createPremiumGate?: (settings: SettingsStore) => PremiumGate;
  /** Without it, there is no banner. */
  adSlot?: AdSlot;
}
