import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing, useTheme } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** Nothing to list, a failure or a result, and what to do next. `actions` are Button props. */
const EmptyState = ({
  icon,
  tone = 'neutral',
  title,
  message,
  actions = [],
  children,
}) => {
  const { px, font, largeText } = useTheme();
  useAnnouncement(title);

  return (
    <View style={[styles.state, { gap: px(spacing.lg) }]}>
      <IconTile icon={icon} tone={tone} size={largeText ? 72 : 112} />
      <AppText center role="heading" variant="title">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText
          center
          color={colors.secondary}
          style={{ maxWidth: font(640) }}
        >
          {message}
        </AppText>
      )}
      {children}
      <View style={styles.actions}>
        {actions.map(action => (
          <Button
            key={action.label}
            {...action}
            style={{ minWidth: px(220) }}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
});

export default EmptyState;
