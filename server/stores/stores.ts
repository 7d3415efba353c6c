import type { AppStore } from './app-store';
import type { PlayStore } from './play-store';

export interface Stores {
  apple: AppStore;
  google: PlayStore;
}
