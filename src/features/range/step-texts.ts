export const STEP_TEXTS = {
  low: {
    caption: 'Step 1 of 2',
    prompt: 'Sing your lowest comfortable note',
    hint: 'Hold an easy “ah”, then step down.',
    describeFurthest: (name: string) => `Lowest so far: ${name}. Lower, or Next?`,
  },
  high: {
    caption: 'Step 2 of 2',
    prompt: 'Sing your highest comfortable note',
    hint: 'Hold an easy “ah”, then step up.',
    describeFurthest: (name: string) => `Highest so far: ${name}. Higher, or Next?`,
  },
};

export const REJECTION_TITLE = 'Your low note was above your high note';
