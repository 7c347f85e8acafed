import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing, useTheme } from '../../theme';

const Card = ({ padding = spacing.xl, style, ...viewProps }) => (
  <View
    {...viewProps}
    style={[styles.card, { padding: useTheme().px(padding) }, style]}
  />
);

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
});

export default Card;
