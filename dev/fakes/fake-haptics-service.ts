import type { HapticsService } from '@/services/haptics-service';

export interface FakeHapticsService extends HapticsService {
  getTickCount: () => number;
}

export function createFakeHapticsService(): FakeHapticsService {
  let tickCount = 0;
  return {
    playTick() {
      tickCount += 1;
    },
    getTickCount: () => tickCount,
  };
}
