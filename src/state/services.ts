import { useAtomValue } from 'jotai';

import type { AppDatabase } from '@/database/app-database';
import type { Services } from '@/services/services';

import { createRequiredAtom } from './required-atom';

export const servicesAtom = createRequiredAtom<Services>('services');
export const databaseAtom = createRequiredAtom<AppDatabase>('database');

export function useServices(): Services {
  return useAtomValue(servicesAtom);
}
