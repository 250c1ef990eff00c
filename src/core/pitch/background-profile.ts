/** Running averages over the frames without a note: what noise subtraction leaves behind. */
export interface BackgroundProfile {
  /** Periodicity of the best candidate: low beside a fan, high among talkers. */
  periodicity: number;
  /** Weighted magnitude sum of the residue. */
  residualSum: number;
}

/** Until the room has been heard, it is assumed to be as periodic as distant talk. */
const INITIAL_PERIODICITY = 0.29;

/** Per frame: a time constant of 0.45 s. */
const LEARNING_RATE = 0.022;

export function createBackgroundProfile(): BackgroundProfile {
  return { periodicity: INITIAL_PERIODICITY, residualSum: 0 };
}

export function learnBackground(profile: BackgroundProfile, observed: BackgroundProfile): void {
  profile.periodicity += LEARNING_RATE * (observed.periodicity - profile.periodicity);
  profile.residualSum += LEARNING_RATE * (observed.residualSum - profile.residualSum);
}
