import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useOnReturnHome } from '../../hooks/useOnReturnHome';
import { colors, radii, shadows, spacing, useTheme } from '../../theme';
import AppText from './AppText';
import Backdrop from './Backdrop';
import Button from './Button';
import NoticeOutlet from './NoticeOutlet';

/**
 * Open while rendered. `actions` are Button props. The back key, a tap outside
 * and the idle return all call `onClose`.
 */
const Dialog = ({ title, message, actions = [], onClose, children }) => {
  const { px, font } = useTheme();
  useOnReturnHome(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Backdrop onPress={() => onClose()} />
        <View
          style={[
            styles.dialog,
            { width: font(720), padding: px(40), gap: px(spacing.xl) },
          ]}
        >
          <ScrollView
            persistentScrollbar
            tabIndex={0}
            style={styles.body}
            contentContainerStyle={{ gap: px(spacing.lg) }}
          >
            <AppText role="heading" variant="card">
              {title}
            </AppText>
            {Boolean(message) && (
              <AppText color={colors.secondary}>{message}</AppText>
            )}
            {children}
          </ScrollView>
          {actions.length > 0 && (
            <View style={styles.actions}>
              {actions.map(action => (
                <Button key={action.label} {...action} style={styles.action} />
              ))}
            </View>
          )}
        </View>
        <NoticeOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    maxWidth: '100%',
    maxHeight: '100%',
    backgroundColor: colors.card,
    borderRadius: radii.banner,
    boxShadow: shadows.raised,
  },
  body: { flexGrow: 0, outlineWidth: 0, outlineStyle: 'solid' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1 },
});

export default Dialog;
