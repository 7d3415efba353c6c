/** Returns the weight of a new value in an exponential moving average. */
export function computeSmoothingWeight(elapsedMs: number, timeConstantMs: number): number {
  'worklet';
  return 1 - Math.exp(-elapsedMs / timeConstantMs);
}
