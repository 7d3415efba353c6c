/** `values` must not be empty. */
export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}
