import { clampNumber } from '@/domain/geometry/clamp';
import type { ViewAngles } from '@/domain/orientation/camera-pose';

import type { createFakeOrientation } from '../fakes/fake-orientation';

const STEPS_BY_KEY: Record<string, Partial<ViewAngles>> = {
  ArrowLeft: { headingDeg: -1 },
  ArrowRight: { headingDeg: 1 },
  ArrowUp: { pitchDeg: 1 },
  ArrowDown: { pitchDeg: -1 },
};
const SHIFT_MULTIPLIER = 10;

/** Lets the arrow keys turn the simulated phone. */
export function installKeyboardControls(
  orientation: ReturnType<typeof createFakeOrientation>,
): void {
  window.addEventListener('keydown', (event) => {
    const step = STEPS_BY_KEY[event.key];
    if (!step || event.target instanceof HTMLInputElement) {
      return;
    }
    const multiplier = event.shiftKey ? SHIFT_MULTIPLIER : 1;
    const { headingDeg, pitchDeg } = orientation.getViewAngles();
    orientation.setViewAngles({
      headingDeg: headingDeg + (step.headingDeg ?? 0) * multiplier,
      pitchDeg: clampNumber(pitchDeg + (step.pitchDeg ?? 0) * multiplier, -89, 89),
    });
  });
}
