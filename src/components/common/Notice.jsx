import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, shadows, spacing, useTheme } from '../../theme';
import { dotted } from '../../utils/dotted';
import AppText from './AppText';
import IconTile from './IconTile';

const ICONS = {
  busy: 'alert-circle-outline',
  free: 'check',
  soon: 'information-outline',
};

const Notice = ({ title, description, tone }) => {
  const { px } = useTheme();
  useAnnouncement(dotted(title, description));

  return (
    <View
      role="alert"
      style={[styles.notice, { padding: px(20), gap: px(20) }]}
    >
      <IconTile icon={ICONS[tone]} tone={tone} />
      <View style={styles.text}>
        <AppText variant="heading" color={colors.white}>
          {title}
        </AppText>
        {Boolean(description) && (
          <AppText color={colors.outline}>{description}</AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xl,
    backgroundColor: colors.ink,
    borderRadius: radii.card,
    boxShadow: shadows.raised,
  },
  text: { flex: 1 },
});

export default Notice;
