import { Pressable, StyleSheet, View } from 'react-native';
import { useStrayTapGuard } from '../../hooks/useStrayTapGuard';
import { activity } from '../../navigation/signals';
import { hintOutdated, showHint } from './notices';

/**
 * The base of every control. It cannot be made without a label, and the only
 * way to disable it is to give the reason, which a tap then shows.
 */
const Tappable = ({
  label,
  role = 'button',
  onPress,
  disabledReason,
  busy = false,
  destructive = false,
  style,
  children,
  ...pressableProps
}) => {
  if (!label) {
    throw new Error('A control needs a label.');
  }
  const disabled = Boolean(disabledReason);
  const press = () => {
    // A screen reader presses without a touch for the navigator to see.
    activity.emit();
    if (disabled) {
      showHint(disabledReason);
    } else if (!busy) {
      hintOutdated.emit();
      onPress();
    }
  };
  const guard = useStrayTapGuard(press, destructive);

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      aria-busy={busy}
      accessibilityHint={disabledReason || undefined}
      {...pressableProps}
      {...guard}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {/* Android sends no touch to a disabled view, only to its children. */}
      {disabled && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      {children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.985 }] },
});

export default Tappable;
