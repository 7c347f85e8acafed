import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing, useTheme } from '../../theme';
import AppText from './AppText';
import Gradient from './Gradient';
import Tappable from './Tappable';

/** One choice of several. `children(color)` draws a richer face than the label. */
const Chip = ({
  label,
  selected = false,
  disabledReason,
  style,
  children,
  ...tappableProps
}) => {
  const { palette, px, target } = useTheme();
  const restingColor = disabledReason ? colors.muted : colors.ink;
  const color = selected ? palette.onGradient : restingColor;

  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      label={label}
      disabledReason={disabledReason}
      {...tappableProps}
      style={[
        styles.chip,
        disabledReason ? styles.disabled : styles.enabled,
        { minHeight: target(72), paddingHorizontal: px(spacing.xl) },
        style,
      ]}
    >
      {selected && (
        <Gradient colors={palette.gradient} radius={radii.card - 1} />
      )}
      {children ? (
        children(color)
      ) : (
        <AppText center variant="button" color={color}>
          {label}
        </AppText>
      )}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  enabled: { backgroundColor: colors.card, boxShadow: shadows.card },
  disabled: { backgroundColor: colors.sunken },
});

export default Chip;
