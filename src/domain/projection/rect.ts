import type { ScreenPoint } from './projection';
import type { Size } from './viewport';

/** `x` and `y` are the top-left corner. */
export interface Rect extends ScreenPoint, Size {}

export function createPointRect({ x, y }: ScreenPoint): Rect {
  return { x, y, width: 0, height: 0 };
}

/** Returns the first of `obstacles` that is less than `gap` away from `rect` on both axes. */
export function findOverlap(rect: Rect, obstacles: readonly Rect[], gap: number): Rect | null {
  'worklet';
  const left = rect.x - gap;
  const right = rect.x + rect.width + gap;
  const top = rect.y - gap;
  const bottom = rect.y + rect.height + gap;
  // This is the inner loop of a frame, and an iterator is slow without a JIT compiler.
  for (let index = 0, count = obstacles.length; index < count; index++) {
    const obstacle = obstacles[index] as Rect;
    if (
      obstacle.y < bottom &&
      obstacle.x < right &&
      obstacle.x + obstacle.width > left &&
      obstacle.y + obstacle.height > top
    ) {
      return obstacle;
    }
  }
  return null;
}

/** A positive `margin` extends the viewport on every side; a negative one shrinks it. */
export function isPointInViewport(point: ScreenPoint, viewport: Size, margin = 0): boolean {
  'worklet';
  return (
    point.x >= -margin &&
    point.y >= -margin &&
    point.x <= viewport.width + margin &&
    point.y <= viewport.height + margin
  );
}
