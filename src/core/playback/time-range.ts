export interface TimeRange {
  startSec: number;
  endSec: number;
}
