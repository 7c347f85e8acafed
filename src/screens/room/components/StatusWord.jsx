import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { typeScale, useTheme } from '../../../theme';

const { size, leading } = typeScale.status;

// No status, in any language, averages wider letters than this share of its size.
const LETTER_WIDTH = 0.58;

/** As large as the room that the banner has left, on one line. */
const StatusWord = ({ word, color }) => {
  const { font, px } = useTheme();
  const [box, setBox] = useState({ width: px(720), height: Infinity });
  const wanted = Math.min(font(size), box.width / (word.length * LETTER_WIDTH));

  const measure = ({ nativeEvent: { layout } }) => {
    // A covered screen measures as empty.
    if (layout.width > 0) {
      const isSqueezed = layout.height < wanted * leading - 1;
      setBox({
        width: layout.width,
        height: isSqueezed ? layout.height : Infinity,
      });
    }
  };

  return (
    <View
      aria-live="polite"
      style={[styles.box, { height: wanted * leading }]}
      onLayout={measure}
    >
      <AppText
        role="heading"
        variant="status"
        color={color}
        fontSize={Math.floor(Math.min(wanted, box.height / leading))}
      >
        {word}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexShrink: 1,
    justifyContent: 'flex-end',
    minHeight: 48,
    overflow: 'hidden',
  },
});

export default StatusWord;
