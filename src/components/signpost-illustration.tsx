import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { Icon, type IconName } from './icon';
import { SignTip } from './sign-tip';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/use-colors';

const RIDGES = [
  { opacity: 0.14, crest: '0,62 46,30 78,50 132,6 176,44 204,32 262,66 330,14 400,58' },
  { opacity: 0.3, crest: '0,76 34,88 92,52 150,90 214,70 280,84 348,56 400,82' },
  { opacity: 1, crest: '0,112 60,100 118,110 200,86 268,108 330,98 400,114' },
];

interface SignpostIllustrationProps {
  icon: IconName;
  style: StyleProp<ViewStyle>;
}

/** A signpost that carries `icon`, on a ridge under a yellow sky. */
export function SignpostIllustration({ icon, style }: SignpostIllustrationProps) {
  const { accent, onAccent } = useColors();

  return (
    <View aria-hidden style={[styles.sky, { backgroundColor: accent }, style]}>
      <View style={styles.ridges}>
        <Svg width="100%" height="100%" viewBox="0 0 400 130" preserveAspectRatio="none">
          {RIDGES.map(({ crest, opacity }) => (
            <Polygon
              key={crest}
              points={`${crest} 400,130 0,130`}
              fill={onAccent}
              opacity={opacity}
            />
          ))}
        </Svg>
      </View>
      <View style={[styles.poleTop, { backgroundColor: onAccent }]} />
      <View style={styles.sign}>
        <View style={[styles.signFace, { backgroundColor: onAccent }]}>
          <Icon name={icon} size={40} color="accent" />
        </View>
        <SignTip color={onAccent} width={26} />
      </View>
      <View style={[styles.pole, { backgroundColor: onAccent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  ridges: { position: 'absolute', bottom: -1, width: '100%', height: '55%', maxHeight: 180 },
  poleTop: { width: 8, height: 8 },
  sign: { flexDirection: 'row' },
  signFace: { paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.sm },
  pole: { width: 8, height: '45%' },
});
