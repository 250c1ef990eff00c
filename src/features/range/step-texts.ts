export const STEP_TEXTS = {
  low: {
    caption: 'Step 1 of 2',
    prompt: 'Sing your lowest easy note',
    hint: 'Hold a comfortable “ah”, then step down.',
    describeFurthest: (name: string) => `Lowest so far: ${name}. Go lower, or tap Next.`,
  },
  high: {
    caption: 'Step 2 of 2',
    prompt: 'Sing your highest easy note',
    hint: 'Hold a comfortable “ah”, then step up.',
    describeFurthest: (name: string) => `Highest so far: ${name}. Go higher, or tap Next.`,
  },
};

export const REJECTION_TITLE = 'Your low note was above your high note';
