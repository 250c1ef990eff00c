/** Formats a playback time, such as `1:07` or `1:02:03`. */
export function formatClockTime(durationSec: number): string {
  const wholeSec = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const seconds = String(wholeSec % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

/** Formats a short duration, such as `14.2 s`. */
export function formatSeconds(durationSec: number): string {
  return `${durationSec.toFixed(1)} s`;
}

/** Formats a long duration, such as `14 min` or `3 h 40 min`. */
export function formatMinutes(minutes: number): string {
  const wholeMinutes = Math.round(minutes);
  const hours = Math.floor(wholeMinutes / 60);
  if (hours === 0) return `${wholeMinutes} min`;
  return wholeMinutes % 60 === 0 ? `${hours} h` : `${hours} h ${wholeMinutes % 60} min`;
}

/** Rounds to an integer and adds a typographic sign: `+3`, `−8` or `0`. */
export function formatSignedInteger(value: number): string {
  const magnitude = Math.round(Math.abs(value));
  if (magnitude === 0) return '0';
  return `${value < 0 ? '−' : '+'}${magnitude}`;
}

/** Formats a pitch offset, such as `−8 cents`. */
export function formatCents(cents: number): string {
  return `${formatSignedInteger(cents)} ${Math.round(Math.abs(cents)) === 1 ? 'cent' : 'cents'}`;
}

/** Formats a count of a noun with a regular plural: `1 take`, `12 takes`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
