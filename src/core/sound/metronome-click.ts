const DURATION_SEC = 0.04;
const DECAY_TIME_CONSTANT_SEC = 0.005;

// Both frequencies are above the pitch tracker's range.
const ACCENTED = { frequencyHz: 2400, amplitude: 0.2 };
const UNACCENTED = { frequencyHz: 1800, amplitude: 0.15 };

export function synthesizeClick(sampleRateHz: number, isAccented: boolean): Float32Array {
  const { frequencyHz, amplitude } = isAccented ? ACCENTED : UNACCENTED;
  return new Float32Array(Math.round(DURATION_SEC * sampleRateHz)).map((_, index) => {
    const timeSec = index / sampleRateHz;
    const envelope = amplitude * Math.exp(-timeSec / DECAY_TIME_CONSTANT_SEC);
    return envelope * Math.sin(2 * Math.PI * frequencyHz * timeSec);
  });
}
