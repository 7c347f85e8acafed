import { StyleSheet, View } from 'react-native';
import { AppText, Gradient, Icon } from '../../../components/common';
import { colors, radii, spacing, useTheme } from '../../../theme';

const Step = ({ number, label, answer, isDone, isCurrent }) => {
  const { palette, px, font } = useTheme();
  const side = font(44);

  return (
    <View
      role="listitem"
      style={[styles.step, { minHeight: px(56), gap: px(spacing.lg) }]}
    >
      <View style={[styles.badge, { width: side, height: side }]}>
        {isCurrent && <Gradient colors={palette.gradient} radius={side / 2} />}
        {isDone ? (
          <Icon name="check" size={24} color={palette.strong} />
        ) : (
          <AppText
            weight="extraBold"
            color={isCurrent ? palette.onGradient : colors.secondary}
          >
            {number}
          </AppText>
        )}
      </View>
      <View style={styles.text}>
        <AppText
          weight="extraBold"
          color={isDone || isCurrent ? colors.ink : colors.secondary}
        >
          {label}
        </AppText>
        {Boolean(answer) && (
          <AppText variant="small" color={colors.secondary}>
            {answer}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center' },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
});

export default Step;
