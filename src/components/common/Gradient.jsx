import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** Fills its parent from left to right. */
const Gradient = ({ colors: [from, to], radius = 0 }) => {
  const id = useId();

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.clip, { borderRadius: radius }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});

export default memo(Gradient);
