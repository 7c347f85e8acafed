import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../../components/common';
import { colors, radii, spacing, useTheme } from '../../../theme';

const Transcript = ({ text }) => {
  const { t } = useTranslation('voice');
  const { px } = useTheme();

  return (
    <View style={[styles.bubble, { padding: px(spacing.lg) }]}>
      <Icon name="microphone" size={28} color={colors.secondary} />
      <AppText numberOfLines={3} style={styles.text}>
        {text ? t('transcript', { text }) : t('silence')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.sunken,
  },
  text: { flex: 1 },
});

export default Transcript;
