interface ThresholdInputs {
  backgroundPeriodicity: number;
  voiceConfidence: number;
  /** Share of the periodicity normalizer that is due to noise. */
  noiseShare: number;
}

const BASE_THRESHOLD = 0.14;

/** Among talkers or clattering objects, noise reaches a high periodicity by itself. */
const RISE_PER_BACKGROUND_PERIODICITY = 0.83;

/** A faint note is likely within a phrase, and unlikely while nobody has been singing. */
const FALL_PER_VOICE_CONFIDENCE = 0.21;

/** Noise lowers the periodicity of a real note. */
const FALL_PER_NOISE_SHARE = 0.1;

/** Returns the periodicity at which a note and no note are equally likely. */
export function computeVoicingThreshold(inputs: ThresholdInputs): number {
  return (
    BASE_THRESHOLD +
    RISE_PER_BACKGROUND_PERIODICITY * inputs.backgroundPeriodicity -
    FALL_PER_VOICE_CONFIDENCE * inputs.voiceConfidence -
    FALL_PER_NOISE_SHARE * inputs.noiseShare
  );
}
