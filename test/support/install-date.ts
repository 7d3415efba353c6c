import { startTrial } from '@/domain/entitlement/trial';
import { DAY_MS } from '@/domain/time/durations';
import type { Services } from '@/services/services';
import { saveTrial } from '@/use-cases/entitlement/trial-storage';

import { accessDatabase } from './launch-app';

export function moveInstallDate(phone: Services, { daysAgo }: { daysAgo: number }): Promise<void> {
  const trial = startTrial(phone.clock.getTimeMs() - daysAgo * DAY_MS);
  return accessDatabase(phone, (database) => saveTrial(database, trial));
}
