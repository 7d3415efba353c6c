import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useDirection } from '@/i18n/direction';

const TIP_POINTS = { ltr: '0,0 1,0 20,10 1,20 0,20', rtl: '20,0 19,0 0,10 19,20 20,20' };

/** The pointed end of a signpost. It fills the height of its row and points in reading order. */
export function SignTip({ color, width }: { color: string; width: number }) {
  return (
    <View style={[styles.tip, { width }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 20 20" preserveAspectRatio="none">
          <Polygon points={TIP_POINTS[useDirection()]} fill={color} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap hides the antialiasing seam between the sign and its tip.
  tip: { alignSelf: 'stretch', marginHorizontal: -0.5 },
});
