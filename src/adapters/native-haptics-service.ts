import { trigger } from 'react-native-haptic-feedback';

import type { HapticsService } from '@/services/haptics-service';

export function createNativeHapticsService(): HapticsService {
  // The library's defaults respect the system's haptics setting, and it catches native errors.
  return { playTick: () => trigger('impactLight') };
}
