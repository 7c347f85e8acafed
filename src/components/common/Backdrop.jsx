import { StyleSheet, View } from 'react-native';
import { useStrayTapGuard } from '../../hooks/useStrayTapGuard';

/** Takes the taps that miss every control. A screen reader uses the controls. */
const Backdrop = ({ onPress, children }) => {
  const { onPress: onRelease, ...touchProps } = useStrayTapGuard(onPress);

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onRelease}
      {...touchProps}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: { pointerEvents: 'box-only' },
});

export default Backdrop;
