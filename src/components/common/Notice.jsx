import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { colors, radii, shadows, spacing, useTheme } from '../../theme';
import AppText from './AppText';
import IconTile from './IconTile';

const NOTICE_MS = 10_000;
const HINT_MS = 5_000;

const ICONS = {
  busy: 'alert-circle-outline',
  free: 'check',
  soon: 'information-outline',
};

const Notice = ({ title, description, tone, hidden }) => {
  const { px } = useTheme();
  const [gone, setGone] = useState(null);

  useEffect(() => {
    hidden.then(() => setGone(hidden));
  }, [hidden]);

  // The notifier only slides a notice off the screen, where a screen reader would still find it.
  if (gone === hidden) {
    return null;
  }

  return (
    <View style={styles.frame}>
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
            <AppText color={colors.outline} numberOfLines={2}>
              {description}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
};

/** Resolves when the notice has left the screen. */
const show = ({ tone, ...params }) => {
  let onHidden;
  const hidden = new Promise(resolve => {
    onHidden = resolve;
  });
  Notifier.showNotification({
    ...params,
    Component: Notice,
    componentProps: { tone, hidden },
    onHidden,
    onShown: () => AccessibilityInfo.announceForAccessibility(params.title),
  });
  return hidden;
};

/** Ten seconds each, one after another, so that none is lost. Tones: busy, soon, free. */
export const showNotice = (title, { description, tone = 'busy' } = {}) =>
  show({ title, description, tone, duration: NOTICE_MS, queueMode: 'standby' });

/** A brief answer to a tap, ahead of anything waiting. */
export const showHint = (title, { tone = 'soon' } = {}) =>
  show({ title, tone, duration: HINT_MS, queueMode: 'immediate' });

const styles = StyleSheet.create({
  frame: { paddingTop: spacing.xl },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.ink,
    borderRadius: radii.card,
    boxShadow: shadows.raised,
  },
  text: { flex: 1 },
});
