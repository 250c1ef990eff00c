interface ThresholdInputs {
  backgroundPeriodicity: number;
  voiceConfidence: number;
  /** Share of the periodicity normalizer that is due to noise. */
  noiseShare: number;
  /** Share of the frame's power that is in its strongest bin: about 0.5 for a sine. */
  peakShare: number;
}

const BASE_THRESHOLD = 0.13;

/** Among talkers or clattering objects, noise reaches a high periodicity by itself. */
const RISE_PER_BACKGROUND_PERIODICITY = 0.74;

/** A faint note is likely within a phrase, and unlikely while nobody has been singing. */
const FALL_PER_VOICE_CONFIDENCE = 0.22;

/** Noise lowers the periodicity of a real note. */
const FALL_PER_NOISE_SHARE = 0.14;

/** A sum of magnitudes undervalues a tone that is nearly a sine, such as a high or hummed note. */
const FALL_PER_PEAK_SHARE = 0.55;
const MIN_PEAK_SHARE = 0.25;

/** Returns the periodicity at which a note and no note are equally likely. */
export function computeVoicingThreshold(inputs: ThresholdInputs): number {
  return (
    BASE_THRESHOLD +
    RISE_PER_BACKGROUND_PERIODICITY * inputs.backgroundPeriodicity -
    FALL_PER_VOICE_CONFIDENCE * inputs.voiceConfidence -
    FALL_PER_NOISE_SHARE * inputs.noiseShare -
    FALL_PER_PEAK_SHARE * Math.max(0, inputs.peakShare - MIN_PEAK_SHARE)
  );
}
