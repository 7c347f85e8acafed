import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, useTheme } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Tappable from './Tappable';

/** A row of a list; with `onPress` it is a button. Children sit at its end. */
const ListRow = ({
  icon,
  tone,
  title,
  subtitle,
  children,
  style,
  ...tappableProps
}) => {
  const { px, target } = useTheme();
  const rowStyle = [
    styles.row,
    { minHeight: target(96), paddingHorizontal: px(20), gap: px(spacing.lg) },
    style,
  ];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="label" color={colors.secondary}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </>
  );

  return tappableProps.onPress ? (
    <Tappable
      label={subtitle ? `${title}, ${subtitle}` : title}
      {...tappableProps}
      style={rowStyle}
    >
      {content}
      <Icon name="chevron-right" size={32} />
    </Tappable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
});

export default ListRow;
