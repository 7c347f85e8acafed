import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../../components/common';
import { radii, spacing, tones, useTheme } from '../../../theme';

const Callout = ({ tone = 'busy', title, help }) => {
  const { px } = useTheme();
  const { soft, strong } = tones[tone];

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.callout, { backgroundColor: soft, padding: px(20) }]}
    >
      <Icon name="alert-circle-outline" color={strong} />
      <View style={styles.text}>
        <AppText weight="extraBold" color={strong}>
          {title}
        </AppText>
        <AppText variant="label" color={strong}>
          {help}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: spacing.md,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
});

export default Callout;
