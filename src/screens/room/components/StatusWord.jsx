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

  return (
    <View
      aria-live="polite"
      style={[styles.box, { height: wanted * leading }]}
      // A covered screen measures as empty.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setBox(layout)
      }
    >
      <AppText
        role="heading"
        variant="status"
        color={color}
        fontSize={Math.floor(
          Math.min(wanted, Math.max(box.height / leading, px(40))),
        )}
      >
        {word}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  box: { flexShrink: 1, justifyContent: 'flex-end' },
});

export default StatusWord;
