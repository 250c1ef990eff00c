/**
 * Calls `listener` after each change, until the returned function is called. These are not tinybase
 * listeners, because tinybase silently ignores a write made from inside one.
 */
export type Subscribe = (listener: () => void) => () => void;
