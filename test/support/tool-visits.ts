const VOICE_TAB = { name: 'Voice', path: '/' };
const PIANO_TAB = { name: 'Piano', path: '/piano' };

/**
 * The buttons that lead from a tab into each tool that listens. They need a stored track named
 * Shenandoah, and a comfortable note or a range.
 */
export const TOOL_VISITS = [
  { tab: VOICE_TAB, buttonNames: [/^Pitch Monitor/] },
  { tab: VOICE_TAB, buttonNames: [/^Long Tone/, 'Start'] },
  { tab: VOICE_TAB, buttonNames: [/^Range Check/, 'Start'] },
  { tab: VOICE_TAB, buttonNames: [/^Pitch Match/, 'Start'] },
  { tab: VOICE_TAB, buttonNames: [/^Scale/, 'Start'] },
  { tab: VOICE_TAB, buttonNames: [/^Warm-ups/, 'Start Quick routine'] },
  { tab: VOICE_TAB, buttonNames: [/^Sing with Track/, /^Shenandoah/, 'Play'] },
  { tab: VOICE_TAB, buttonNames: [/^Recordings/, 'Record'] },
  { tab: PIANO_TAB, buttonNames: ['See all', /^Pop/, 'Sing', 'Start'] },
];
