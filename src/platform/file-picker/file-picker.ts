import type { FilePicker } from '../../ports/file-picker';

export function createFilePicker(): FilePicker {
  return {};
}
