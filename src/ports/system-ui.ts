import type { Settings } from '../core/model/settings';

/** What the operating system or the browser draws around the app. */
export interface SystemUi {
  applyTheme(theme: Settings['theme'], backgroundColor: string): void;
  /** Absent on a phone, whose windows have no title. */
  setWindowTitle?(title: string): void;
  /** Returns a function that stops it. Absent on a phone, whose navigators move focus themselves. */
  startFocusRecovery?(): () => void;
}
