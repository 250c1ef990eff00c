/** A clock that starts at a fixed date and advances with Jest's real or fake timers. */
export function createFakeClock(startDate = new Date(2027, 0, 8, 12)) {
  let offsetMs = startDate.getTime() - Date.now();
  return {
    getDate: () => new Date(Date.now() + offsetMs),
    setDate(date: Date) {
      offsetMs = date.getTime() - Date.now();
    },
  };
}
