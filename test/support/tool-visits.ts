/**
 * The buttons that lead from Home into each running voice tool. They need a stored track named
 * Shenandoah, and a comfortable note or a range.
 */
export const TOOL_VISITS: (string | RegExp)[][] = [
  [/^Pitch Monitor/],
  [/^Long Tone/, 'Start'],
  [/^Range Check/, 'Start'],
  [/^Pitch Match/, 'Start'],
  [/^Scale/, 'Start'],
  [/^Warm-ups/, 'Start Quick routine'],
  [/^Sing with Track/, /^Shenandoah/, 'Play'],
  [/^Recordings/, 'Record'],
];
