import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, useTheme } from '../../theme';
import AppText from './AppText';
import Gradient from './Gradient';
import Icon from './Icon';
import Tappable from './Tappable';

const SIZES = {
  regular: {
    height: 72,
    text: 'button',
    icon: 28,
    padding: 24,
    radius: radii.button,
  },
  large: {
    height: 96,
    text: 'card',
    icon: 36,
    padding: 40,
    radius: radii.card,
  },
};

const outlined = (text, border, fill = colors.card) => ({
  text,
  surface: { backgroundColor: fill, borderColor: border, borderWidth: 1 },
});
const filled = tone => ({ text: tone.onGradient, gradient: tone.gradient });

const LOOKS = {
  primary: filled,
  secondary: () => outlined(colors.ink, colors.outline),
  inverse: palette => outlined(palette.strong, colors.card),
  destructive: () => ({ ...filled(tones.busy), destructive: true }),
  destructiveOutline: () => ({
    ...outlined(tones.busy.strong, tones.busy.gradient[1]),
    destructive: true,
  }),
};
const DISABLED = outlined(colors.muted, colors.border, colors.sunken);

const Button = ({
  label,
  caption,
  icon,
  iconOnly = false,
  variant = 'primary',
  size = 'regular',
  busy = false,
  disabledReason,
  style,
  ...tappableProps
}) => {
  const { palette, px, target, largeText } = useTheme();
  const look = disabledReason ? DISABLED : LOOKS[variant](palette);
  const shape = SIZES[size];
  const height = target(shape.height + (largeText ? 20 : 0));
  const radius = iconOnly ? radii.pill : shape.radius;

  return (
    <Tappable
      label={caption ? `${label}, ${caption}` : label}
      busy={busy}
      disabledReason={disabledReason}
      destructive={look.destructive}
      {...tappableProps}
      style={[
        styles.button,
        look.surface,
        { borderRadius: radius },
        iconOnly
          ? { width: height, height }
          : { minHeight: height, paddingHorizontal: px(shape.padding) },
        style,
      ]}
    >
      {look.gradient && <Gradient colors={look.gradient} radius={radius} />}
      <View style={styles.row}>
        {busy && <ActivityIndicator aria-hidden color={look.text} />}
        {!busy && icon && (
          <Icon name={icon} size={shape.icon} color={look.text} />
        )}
        {!iconOnly && (
          <AppText
            center
            variant={shape.text}
            color={look.text}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
      </View>
      {caption && (
        <AppText center color={look.text}>
          {caption}
        </AppText>
      )}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});

export default Button;
