export interface Clock {
  /** Wall-clock time, for dates only. Durations of sound are counted in samples. */
  getDate(): Date;
}
