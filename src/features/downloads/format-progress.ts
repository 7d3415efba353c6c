/** Rounds down, so that an unfinished download never shows 100%. */
export function formatProgress(progress: number): string {
  return `${Math.min(Math.floor(progress * 100), 99)}%`;
}
