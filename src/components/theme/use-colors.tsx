import { createContext, type PropsWithChildren, use } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './tokens';

const IsDarkForcedContext = createContext(false);

/** Gives its children the dark colors in either color scheme. Live View's controls use it. */
export function DarkTheme({ children }: PropsWithChildren) {
  return <IsDarkForcedContext value>{children}</IsDarkForcedContext>;
}

export function useColors(): Colors {
  const isDarkForced = use(IsDarkForcedContext);
  return useColorScheme() === 'dark' || isDarkForced ? DARK_COLORS : LIGHT_COLORS;
}
