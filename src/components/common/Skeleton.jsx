import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, useTheme } from '../../theme';

/** Stands where a list will be. */
const Skeleton = ({ rows = 3, height = 96 }) => {
  const { t } = useTranslation();
  const { px } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.list}
    >
      {Array.from({ length: rows }, (_, row) => (
        <View
          key={row}
          style={[
            styles.row,
            { height: px(height), opacity: 1 - row / (rows + 1) },
          ]}
        >
          <View style={[styles.bar, styles.short]} />
          <View style={styles.bar} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: {
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.button,
    backgroundColor: colors.sunken,
  },
  bar: {
    width: '55%',
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  short: { width: '30%' },
});

export default Skeleton;
