import { StyleSheet, Text } from 'react-native';
import { colors, fonts, typeScale, useTheme } from '../../theme';

/** All text goes through here, so that it follows the window and large text. */
const AppText = ({
  variant = 'body',
  size = typeScale[variant].size,
  weight = typeScale[variant].weight,
  color = colors.ink,
  center = false,
  fontSize: fitted,
  style,
  ...textProps
}) => {
  const { leading, tracking = 0 } = typeScale[variant];
  const { font } = useTheme();
  const fontSize = fitted ?? font(size);

  return (
    <Text
      // Large text is the kiosk's own setting; the system's would multiply it again.
      allowFontScaling={false}
      {...textProps}
      style={[
        styles.text,
        center && styles.center,
        {
          color,
          fontSize,
          fontFamily: fonts[weight],
          lineHeight: Math.round(fontSize * leading),
          letterSpacing: fontSize * tracking,
        },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
  center: { textAlign: 'center' },
});

export default AppText;
