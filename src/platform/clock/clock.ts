import type { Clock } from '../../ports/clock';

export function createClock(): Clock {
  return { getDate: () => new Date() };
}
