import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useTheme } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

const Pill = ({
  label,
  icon,
  tone = 'neutral',
  color = tones[tone].strong,
  background = tones[tone].soft,
  style,
}) => {
  const { px } = useTheme();

  return (
    <View
      style={[
        styles.pill,
        {
          backgroundColor: background,
          paddingHorizontal: px(14),
          paddingVertical: px(7),
        },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      <AppText
        variant="label"
        weight="extraBold"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

export default Pill;
