const DEFAULT_SENSITIVITY = 0.5;
export const DEFAULT_SILENCE_RMS = 0.01;

/** Ratio of the silence gate at sensitivity 0 to the gate at sensitivity 1: 28 dB. */
const GATE_RANGE = 25;

/** Maps `sensitivity` 0 to 1 logarithmically onto a silence gate of 0.05 to 0.002 RMS. */
export function convertSensitivityToRms(sensitivity: number): number {
  return DEFAULT_SILENCE_RMS * GATE_RANGE ** (DEFAULT_SENSITIVITY - sensitivity);
}
