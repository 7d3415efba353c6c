import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Colors } from './theme/tokens';
import { useColors } from './theme/use-colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_SOURCES = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** A decorative pictogram. The control that contains it provides the accessibility label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
