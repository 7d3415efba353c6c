import { router } from 'expo-router';

/** Leaves a sheet's route. One that a deep link opened has no screen beneath it. */
export function closeSheet(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
