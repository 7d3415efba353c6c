import { Text } from 'react-native';

import type { LineStyle } from '@/domain/labels/label-content';
import type { Direction } from '@/i18n/direction';

// A text view clips to its box, and accents and Arabic descenders exceed a compact line.
const OVERHANG_EM = 0.25;

interface CalloutTextProps {
  lineStyle: LineStyle;
  color: string;
  writingDirection: Direction | 'auto';
  lines: readonly string[];
}

/**
 * Draws text that the layout has measured. `lineStyle` already includes the font scale, since
 * Android scales text nonlinearly and the result would not match the measurement.
 */
export function CalloutText({ lineStyle, color, writingDirection, lines }: CalloutTextProps) {
  const overhang = lineStyle.fontSize * OVERHANG_EM;
  // The lower overhang is content, not padding: with no spare height, a rounding error makes iOS
  // shrink the font to its minimum.
  const height = lines.length * lineStyle.lineHeight + 2 * overhang;
  return (
    <Text
      allowFontScaling={false}
      // The system's bold text setting, or a fallback font, can be wider than measured.
      adjustsFontSizeToFit
      numberOfLines={lines.length}
      style={[
        lineStyle,
        { color, writingDirection },
        { height, paddingTop: overhang, marginVertical: -overhang },
      ]}
    >
      {lines.join('\n')}
    </Text>
  );
}
