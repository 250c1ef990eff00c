/** Resolves after every pending promise callback has run. Requires real timers. */
export const flushPromises = () => new Promise(setImmediate);
