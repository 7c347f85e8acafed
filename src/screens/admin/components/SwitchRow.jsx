import { StyleSheet, View } from 'react-native';
import { AppText, Gradient, Tappable } from '../../../components/common';
import { colors, radii, spacing, useTheme } from '../../../theme';

/** The platform's switch is too small for a wall, so the whole row is one. */
const SwitchRow = ({ label, help, isOn, onChange }) => {
  const { palette, px, font, target } = useTheme();
  const knob = font(36);

  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      label={label}
      accessibilityHint={help}
      onPress={() => onChange(!isOn)}
      style={[
        styles.row,
        { minHeight: target(80), paddingTop: px(spacing.lg) },
      ]}
    >
      <View style={styles.text}>
        <AppText variant="heading">{label}</AppText>
        <AppText variant="label" color={colors.secondary}>
          {help}
        </AppText>
      </View>
      <View style={[styles.track, isOn && styles.on, { width: knob * 2.2 }]}>
        {isOn && <Gradient colors={palette.gradient} radius={radii.pill} />}
        <View style={[styles.knob, { width: knob, height: knob }]} />
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
  track: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  on: { alignItems: 'flex-end' },
  knob: { borderRadius: radii.pill, backgroundColor: colors.white },
});

export default SwitchRow;
