import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { tones } from '../../../theme';

const [, BLUE] = tones.admin.gradient;

/** Two soft glows behind the setup steps. */
const Mesh = () => {
  const id = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 160 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient id={id}>
            <Stop offset="0" stopColor={BLUE} stopOpacity={0.3} />
            <Stop offset="0.55" stopColor={BLUE} stopOpacity={0.09} />
            <Stop offset="1" stopColor={BLUE} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={160} cy={8} rx={92} ry={88} fill={`url(#${id})`} />
        <Ellipse cx={0} cy={108} rx={82} ry={84} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

export default memo(Mesh);
